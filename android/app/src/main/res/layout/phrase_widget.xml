<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetContainer">

    <TextView
        android:id="@+id/widget_target"
        style="@style/WidgetTarget" />

    <TextView
        android:id="@+id/widget_pronunciation"
        style="@style/WidgetDetail" />

    <TextView
        android:id="@+id/widget_english"
        style="@style/WidgetDetail" />
</LinearLayout>
