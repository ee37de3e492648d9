<!-- The values of src/components/theme/tokens.ts. -->
<resources>
    <color name="primary">#006970</color>
    <color name="background">#f2f6f6</color>
    <color name="surface">#ffffff</color>
    <color name="dawn_start">#2b2b74</color>
    <color name="dawn_end">#a8482c</color>
    <color name="sky_text">#ffffff</color>
    <color name="sky_accent">#ffc878</color>
    <color name="sky_on_accent">#2b1700</color>
</resources>
