<?xml version="1.0" encoding="utf-8"?>
<!-- The bob of assets/icon.svg, scaled to the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.667" android:scaleY="0.667">
        <path android:fillColor="#FFFFFF" android:pathData="M52.25,-27h3.5V30h-3.5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M48.5,28h11q2.5,0 2.5,2.5v4q0,2.5 -2.5,2.5h-11q-2.5,0 -2.5,-2.5v-4q0,-2.5 2.5,-2.5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M54,39.5H43L33.5,53L54,93z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.72" android:pathData="M54,39.5H65L74.5,53L54,93z" />
    </group>
</vector>
