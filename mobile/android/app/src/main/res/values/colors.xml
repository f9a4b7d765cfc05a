<resources>
  <color name="splashscreen_background">#087c56</color>
  <color name="iconBackground">#087c56</color>
  <color name="colorPrimary">#087c56</color>
</resources>