<!-- The strokes of assets/logo.svg, scaled into the 66 dp safe zone. The centre line is split
     around the circle because the monochrome layer cannot cover it with a fill. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.35"
        android:scaleY="1.35"
        android:translateX="21.6"
        android:translateY="21.6">
        <path
            android:pathData="M13,12 h20 a4,4 0 0 1 4,4 v14 a4,4 0 0 1 -4,4 h-20 a4,4 0 0 1 -4,-4 v-14 a4,4 0 0 1 4,-4 z M23,12 v6.5 M23,27.5 v6.5 M33,30 l7,8 M18.5,23 a4.5,4.5 0 1 0 9,0 a4.5,4.5 0 1 0 -9,0"
            android:strokeColor="#111214"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
