<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M6,3h12a4,4 0,0 1,4 4v7a4,4 0,0 1,-4 4h-7l-5,4v-4a4,4 0,0 1,-4 -4v-7a4,4 0,0 1,4 -4z" />
</vector>
