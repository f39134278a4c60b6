<resources>
  <string name="app_name">Asexual Dating</string>
</resources>