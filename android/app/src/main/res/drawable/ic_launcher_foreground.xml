<!-- The shapes of src/assets/logo.svg, centered in the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="17">
        <path android:fillColor="#F2B134" android:pathData="M10,40L24,18l8,11l6,-7l16,18z" />
        <path android:pathData="M14,49h36" android:strokeColor="#B5E2F6" android:strokeWidth="3" />
        <path
            android:fillColor="#B5E2F6"
            android:pathData="M10,49a4,4 0 1,0 8,0a4,4 0 1,0 -8,0M28,49a4,4 0 1,0 8,0a4,4 0 1,0 -8,0M46,49a4,4 0 1,0 8,0a4,4 0 1,0 -8,0" />
    </group>
</vector>
