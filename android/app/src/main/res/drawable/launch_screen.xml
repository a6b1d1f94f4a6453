<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item
        android:width="96dp"
        android:height="96dp"
        android:gravity="center">
        <shape android:shape="rectangle">
            <corners android:radius="26dp" />
            <solid android:color="@color/primary" />
        </shape>
    </item>
    <item
        android:width="144dp"
        android:height="144dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
