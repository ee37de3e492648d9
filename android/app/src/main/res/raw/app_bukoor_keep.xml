<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript names these resources, so the shrinker finds no reference. React Native generates raw/keep.xml. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification,@raw/beep,@raw/bells,@raw/chime,@raw/prayer,@raw/siren,@raw/square520" />
