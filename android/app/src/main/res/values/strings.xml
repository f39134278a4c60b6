<resources>
  <string name="app_name">Cake</string>
</resources>