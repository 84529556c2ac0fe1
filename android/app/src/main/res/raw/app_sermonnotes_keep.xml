<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names this icon, so resource shrinking would drop it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
