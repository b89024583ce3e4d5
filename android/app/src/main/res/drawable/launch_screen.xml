<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <!-- The size at which Android 12 draws the icon, so that nothing jumps after its splash. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/logo"
        android:gravity="center" />
</layer-list>
