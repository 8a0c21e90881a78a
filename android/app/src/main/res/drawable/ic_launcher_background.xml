<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#0D3D4A" android:endColor="#1B6B7B" />
</shape>
