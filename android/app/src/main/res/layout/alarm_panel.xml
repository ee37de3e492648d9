<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/dawn_gradient"
    android:fillViewport="true"
    android:visibility="gone">

    <!-- The vertical padding exceeds the system bars, which the window draws behind. -->
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:orientation="vertical"
        android:paddingHorizontal="24dp"
        android:paddingVertical="72dp">

        <ImageView
            android:layout_width="200dp"
            android:layout_height="200dp"
            android:importantForAccessibility="no"
            android:src="@drawable/ic_launcher_foreground" />

        <TextView
            android:id="@+id/alarm_title"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:gravity="center"
            android:textColor="@color/sky_text"
            android:textSize="32sp" />

        <TextView
            android:id="@+id/alarm_message"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="8dp"
            android:gravity="center"
            android:textColor="@color/sky_text"
            android:textSize="18sp" />

        <Button
            android:id="@+id/alarm_button"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="32dp"
            android:background="@drawable/alarm_button"
            android:minHeight="64dp"
            android:stateListAnimator="@null"
            android:textAllCaps="false"
            android:textColor="@color/sky_on_accent"
            android:textSize="18sp" />
    </LinearLayout>
</ScrollView>
