<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#4B2A55</color>
  <color name="colorPrimary">#023c69</color>
</resources>