<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:translateX="-30"
        android:translateY="-31">
        <path
            android:pathData="M42.5,62 A11.5,11.5 0 0 1 65.5,62 Z"
            android:fillColor="#ffffff" />
        <path
            android:pathData="M33.5,62 H74.5 M45,69.5 H63 M68.83,54.77 L72.87,52.79 M62.74,48.01 L65.13,44.19 M54,45.5 L54,41 M45.26,48.01 L42.87,44.19 M39.17,54.77 L35.13,52.79"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
