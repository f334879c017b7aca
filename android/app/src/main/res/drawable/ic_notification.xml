<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group
        android:translateX="-9.5"
        android:translateY="-9.5">
        <path
            android:pathData="M17.5,49.5V16.5h9a11.5,11.5 0,0 1,0 23h-9"
            android:strokeWidth="5.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M43.4,14.8a21.5,21.5 0,0 1,0 26.4"
            android:strokeWidth="4.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M23.5,28a3.8,3.8 0,1 0,7.6 0a3.8,3.8 0,1 0,-7.6 0z" />
    </group>
</vector>
