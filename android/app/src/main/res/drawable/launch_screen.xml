<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand_navy" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/app_logo"
        android:gravity="center" />
</layer-list>
