<resources>

    <style name="Theme.Bukoor" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="colorBackgroundFloating">@color/surface</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- Text fields draw their own outline. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Bukoor.Alarm" parent="@style/Theme.Bukoor">
        <item name="android:windowBackground">@drawable/dawn_gradient</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
    </style>

    <style name="Theme.Bukoor.Splash" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/dawn_start</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/Theme.Bukoor</item>
    </style>
</resources>
