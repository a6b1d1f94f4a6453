<?xml version="1.0" encoding="utf-8"?>
<!-- The artwork of src/components/ui/Logo.tsx. The pin has a real hole, so it also works in monochrome. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.2"
        android:scaleY="1.2"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M24,13.5 c-7,0 -12.5,5.5 -12.5,12.4 C11.5,34.5 24,46.5 24,46.5 s12.5,-12 12.5,-20.6 c0,-6.9 -5.5,-12.4 -12.5,-12.4 z M19.4,26 a4.6,4.6 0 1,0 9.2,0 a4.6,4.6 0 1,0 -9.2,0 z" />
        <path
            android:pathData="M41.5,20.5 a13,13 0 0,1 0,12 M47,16.5 a21,21 0 0,1 0,20"
            android:strokeColor="#E3E9FF"
            android:strokeLineCap="round"
            android:strokeWidth="2.8" />
    </group>
</vector>
