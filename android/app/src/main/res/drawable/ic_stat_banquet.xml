<?xml version="1.0" encoding="utf-8"?>
<!-- The app's cloche for the status bar, which shows only an icon's outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M10.5,5.5a1.5,1.5 0 1,1 3,0a1.5,1.5 0 1,1 -3,0zM3,16a9,9 0 0,1 18,0zM1.5,17.25h21v2h-21z" />
</vector>
