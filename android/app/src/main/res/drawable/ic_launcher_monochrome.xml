<!-- The paths of src/assets/logo.svg, scaled to the visible 72 dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path
            android:pathData="M26,22 a4,4 0 0 1 4,-4 h36 a4,4 0 0 1 4,4 v57 l-7.3,-5 l-7.4,5 l-7.3,-5 l-7.3,5 l-7.4,-5 l-7.3,5 z"
            android:strokeColor="@color/text"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M38,31 h20 M38,40 h20 M42,31 c14,0 14,18 0,18 h-3 l15,14"
            android:strokeColor="@color/text"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
