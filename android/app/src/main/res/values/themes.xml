<resources>
    <style name="Theme.Porchlight" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Tints the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/link</item>
    </style>

    <style name="Theme.Porchlight.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/header</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_image</item>
        <item name="postSplashScreenTheme">@style/Theme.Porchlight</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>
</resources>
