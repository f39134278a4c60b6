<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#800080</color>
  <color name="colorPrimary">#023c69</color>
</resources>