<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="28" android:translateY="28" android:scaleX="0.52" android:scaleY="0.52">
        <path android:fillColor="#FAF7F0" android:pathData="M4 57C34 60 54 46 62.7 6.5Q63 5 64.4 5.6L70.2 8.2Q71.2 8.7 71 10C69 24 66.5 36 62.5 45C52 61 30 67 6 63Z M7.2 66C29 70 49 66 60.5 53C58 62 54.5 69.5 50 75C40 77 30 84 14 80Q9.5 73 7.2 66Z" />
        <path android:fillColor="#7FCBD4" android:pathData="M52.8 30.3C57 33.3 62 35.2 67 35.8C78 40 73 54 85 61C69 60 73 44 64.6 41.5C59 40.5 54 38.5 50 35.6Z" />
        <path android:fillColor="#E9B045" android:pathData="M55.2 25.3C60 28.5 65 30 69 30.2C80 31 81 43 94 44C81 50 78 37.4 68 36.2C62 35.5 57 33.5 52.7 30.5Z" />
        <path android:fillColor="#EE6A50" android:pathData="M57.2 20.3C62 23.8 68 25.3 74 23.8C82 22 86 29 97 25C90 35 82 28.5 75 29.7C68 31 61 29.5 55.1 25.5Z" />
        <path android:fillColor="#7FCBD4" android:pathData="M6 81C32 95 50 66 88 85C54 77 34 103 6 81Z" />
    </group>
</vector>
