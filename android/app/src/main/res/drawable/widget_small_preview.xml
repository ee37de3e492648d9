<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="140dp"
    android:height="140dp"
    android:autoMirrored="true"
    android:viewportWidth="140"
    android:viewportHeight="140">
    <path android:pathData="M20,0 H120 A20,20 0 0 1 140,20 V120 A20,20 0 0 1 120,140 H20 A20,20 0 0 1 0,120 V20 A20,20 0 0 1 20,0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="@color/dawn_end"
                android:endX="105"
                android:endY="140"
                android:startColor="@color/dawn_start"
                android:startX="35"
                android:startY="0"
                android:type="linear" />
        </aapt:attr>
    </path>
    <group
        android:translateX="-14"
        android:translateY="-20">
        <path
            android:pathData="M42.5,62 A11.5,11.5 0 0 1 65.5,62 Z"
            android:fillColor="#ffc878" />
        <path
            android:pathData="M33.5,62 H74.5 M45,69.5 H63 M68.83,54.77 L72.87,52.79 M62.74,48.01 L65.13,44.19 M54,45.5 L54,41 M45.26,48.01 L42.87,44.19 M39.17,54.77 L35.13,52.79"
            android:strokeColor="#ffc878"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
    </group>
    <path
        android:pathData="M25,84 H90"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeWidth="14" />
    <path
        android:pathData="M21.5,106 H112 M21.5,120 H70"
        android:strokeAlpha="0.6"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeWidth="7" />
</vector>
