<!-- The shapes of frontend/assets/icon.svg. A launcher shows the middle 72 of these 108 units. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="30"
        android:translateY="30">
        <path
            android:pathData="M41 24A17 17 0 1 1 24 7"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="@android:color/white"
            android:pathData="M31.5 12a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0z" />
    </group>
</vector>
