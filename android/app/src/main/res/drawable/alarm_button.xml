<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/dawn_end">
    <item>
        <shape>
            <corners android:radius="32dp" />
            <solid android:color="@color/sky_accent" />
        </shape>
    </item>
</ripple>
