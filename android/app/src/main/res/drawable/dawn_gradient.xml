<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="@color/dawn_end"
        android:startColor="@color/dawn_start" />
</shape>
