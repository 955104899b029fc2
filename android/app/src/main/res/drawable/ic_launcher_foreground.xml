<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.5"
        android:scaleY="0.5"
        android:translateX="30"
        android:translateY="30">
        <path android:pathData="M0,38a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M0,58a8,8 0,0 1,16 0v14a8,8 0,0 1,-16 0z M20,24a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M20,44a8,8 0,0 1,16 0v35a8,8 0,0 1,-16 0z M40,10a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M40,30a8,8 0,0 1,16 0v56a8,8 0,0 1,-16 0z M60,24a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M60,44a8,8 0,0 1,16 0v35a8,8 0,0 1,-16 0z M80,38a8,8 0,0 1,16 0a8,8 0,0 1,-16 0z M80,58a8,8 0,0 1,16 0v14a8,8 0,0 1,-16 0z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="#5B8FFF"
                    android:endX="80"
                    android:endY="88"
                    android:startColor="#D6E2FF"
                    android:startX="16"
                    android:startY="8"
                    android:type="linear" />
            </aapt:attr>
        </path>
    </group>
</vector>
