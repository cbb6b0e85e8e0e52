<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the launch screen. Android 12 and later draw the app icon on it. -->
        <item name="android:windowBackground">@color/page_background</item>
        <item name="colorAccent">@color/accent</item>
        <!-- Text fields draw their own borders and padding. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>
</resources>
