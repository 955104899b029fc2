<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="104"
    android:viewportHeight="104">
    <group
        android:translateX="4"
        android:translateY="4">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M0,38a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M0,58a8,8 0,0 1,16 0v14a8,8 0,0 1,-16 0z M20,24a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M20,44a8,8 0,0 1,16 0v35a8,8 0,0 1,-16 0z M40,10a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M40,30a8,8 0,0 1,16 0v56a8,8 0,0 1,-16 0z M60,24a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M60,44a8,8 0,0 1,16 0v35a8,8 0,0 1,-16 0z M80,38a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M80,58a8,8 0,0 1,16 0v14a8,8 0,0 1,-16 0z" />
    </group>
</vector>
