<!-- The foreground of assets/icon/icon.svg, scaled into the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.7"
        android:scaleY="0.7">
        <path
            android:pathData="M18,54 a36,36 0 1 0 72,0 a36,36 0 1 0 -72,0 Z"
            android:strokeAlpha="0.18"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="8.5" />
        <path
            android:pathData="M67.78,87.26 A36,36 0 0 1 20.74,40.22"
            android:strokeColor="#c1c1ff"
            android:strokeLineCap="round"
            android:strokeWidth="8.5" />
        <path
            android:pathData="M32.08,25.44 A36,36 0 0 1 87.26,40.22"
            android:strokeColor="#afc9e7"
            android:strokeLineCap="round"
            android:strokeWidth="8.5" />
        <path
            android:pathData="M89.95,55.88 A36,36 0 0 1 86.89,68.64"
            android:strokeColor="#ffb2bc"
            android:strokeLineCap="round"
            android:strokeWidth="8.5" />
        <path
            android:pathData="M14.54,40.22 a6.2,6.2 0 1 0 12.4,0 a6.2,6.2 0 1 0 -12.4,0 Z"
            android:fillColor="#ffffff" />
        <path
            android:pathData="M42.5,62 A11.5,11.5 0 0 1 65.5,62 Z"
            android:fillColor="#ffc878" />
        <path
            android:pathData="M33.5,62 H74.5 M45,69.5 H63 M68.83,54.77 L72.87,52.79 M62.74,48.01 L65.13,44.19 M54,45.5 L54,41 M45.26,48.01 L42.87,44.19 M39.17,54.77 L35.13,52.79"
            android:strokeColor="#ffc878"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
