<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android"
    android:shape="rectangle">
    <corners android:radius="16dp" />
    <gradient
        android:angle="315"
        android:endColor="@color/night_end"
        android:startColor="@color/night_start" />
</shape>
