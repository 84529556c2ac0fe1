<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FAF7F2" android:pathData="M52.5 42C46 37.5 38 36.5 30 37.5V69C38 68 46 69 52.5 73.5ZM55.5 42C62 37.5 70 36.5 78 37.5V69C70 68 62 69 55.5 73.5Z" />
    <path android:strokeColor="#24548A" android:strokeWidth="1.8" android:strokeLineCap="round" android:pathData="M35 45.5Q42 45 47.5 48M35 52.5Q42 52 47.5 55M35 59.5Q39 59.2 42.5 60.2" />
    <path android:fillColor="#E8B94A" android:pathData="M65 37.7L72 37.1V57L68.5 53.7L65 57.5Z" />
</vector>
