<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="104"
    android:viewportHeight="104">
    <group
        android:translateX="20"
        android:translateY="20">
        <path
            android:pathData="M17.5,49.5V16.5h9a11.5,11.5 0,0 1,0 23h-9"
            android:strokeWidth="5.5"
            android:strokeColor="#04231A"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M43.4,14.8a21.5,21.5 0,0 1,0 26.4"
            android:strokeWidth="4.5"
            android:strokeColor="#04231A"
            android:strokeLineCap="round" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M23.5,28a3.8,3.8 0,1 0,7.6 0a3.8,3.8 0,1 0,-7.6 0z" />
    </group>
</vector>
