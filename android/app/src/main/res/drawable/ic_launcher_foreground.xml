<?xml version="1.0" encoding="utf-8"?>
<!-- The check is a hole in the house, so the same drawable serves as the monochrome layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M52.09,31.76 Q54,30 55.91,31.76 L77.09,51.24 Q79,53 76.4,53 L71.5,53 L71.5,72.6 Q71.5,75 69.1,75 L38.9,75 Q36.5,75 36.5,72.6 L36.5,53 L31.6,53 Q29,53 30.91,51.24 Z M47.34,56.66 L51.3,60.63 L60.48,49.36 A2.6,2.6 0 0 1 64.52,52.64 L53.52,66.14 A2.6,2.6 0 0 1 49.66,66.34 L43.66,60.34 A2.6,2.6 0 0 1 47.34,56.66 Z" />
</vector>
