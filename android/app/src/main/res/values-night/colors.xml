<resources>
    <color name="primary">#73d5df</color>
    <color name="background">#0c1516</color>
    <color name="surface">#182324</color>
</resources>
