<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
  <font app:font="@font/bricolage_grotesque_700bold" app:fontStyle="normal" app:fontWeight="400"/>
</font-family>