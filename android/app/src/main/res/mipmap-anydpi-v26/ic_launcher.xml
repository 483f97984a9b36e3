<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_navy" />
    <foreground android:drawable="@drawable/app_logo" />
    <monochrome android:drawable="@drawable/app_logo" />
</adaptive-icon>
