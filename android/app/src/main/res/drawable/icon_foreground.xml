<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M33 58q11-3 19.5 2v17q-8.5-5-19.5-2zM36.5 62.5v1.8q6.5-1 12.5 1.4v-1.8q-6-2.4-12.5-1.4zM36.5 67.5v1.8q6.5-1 12.5 1.4v-1.8q-6-2.4-12.5-1.4z" />
    <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M75 58q-11-3-19.5 2v17q8.5-5 19.5-2zM71.5 62.5v1.8q-6.5-1-12.5 1.4v-1.8q6-2.4 12.5-1.4zM71.5 67.5v1.8q-6.5-1-12.5 1.4v-1.8q6-2.4 12.5-1.4z" />
    <path android:fillColor="#f79433" android:fillType="evenOdd" android:pathData="M54 37.5a3.5 3.5 0 1 0 0 7a3.5 3.5 0 1 0 0-7z" />
    <path android:strokeColor="#f79433" android:strokeWidth="3" android:strokeLineCap="round" android:pathData="M54 43v12M47.5 35.5a8.5 8.5 0 0 0 0 11M60.5 35.5a8.5 8.5 0 0 1 0 11M42.5 31.5a15 15 0 0 0 0 19M65.5 31.5a15 15 0 0 1 0 19" />
</vector>
