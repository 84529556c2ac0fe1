<!-- The launcher's book. Android draws only its shape, in a colour of its own. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-27">
        <path android:fillColor="#FFFFFF" android:pathData="M52.5 42C46 37.5 38 36.5 30 37.5V69C38 68 46 69 52.5 73.5ZM55.5 42C62 37.5 70 36.5 78 37.5V69C70 68 62 69 55.5 73.5Z" />
    </group>
</vector>
