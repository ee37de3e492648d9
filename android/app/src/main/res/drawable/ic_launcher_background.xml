<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 H108 V108 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="@color/dawn_end"
                android:endX="81"
                android:endY="108"
                android:startColor="@color/dawn_start"
                android:startX="27"
                android:startY="0"
                android:type="linear" />
        </aapt:attr>
    </path>
</vector>
