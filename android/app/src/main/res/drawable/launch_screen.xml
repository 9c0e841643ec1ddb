<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/icon_background" />
    <item android:drawable="@drawable/icon_foreground" android:gravity="center" android:width="216dp" android:height="216dp" />
</layer-list>
