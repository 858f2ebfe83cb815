<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <!-- No linked library can send data from a release build. Debug builds need the dev server. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
