<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetContainer">

    <TextView
        android:text="@string/widget_sample_target"
        style="@style/WidgetTarget" />

    <TextView
        android:text="@string/widget_sample_pronunciation"
        style="@style/WidgetDetail" />

    <TextView
        android:text="@string/widget_sample_english"
        style="@style/WidgetDetail" />
</LinearLayout>
