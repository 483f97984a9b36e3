<resources>
    <string name="app_name" translatable="false">Inkfield</string>
    <string name="share_target_label">Fill and sign</string>
</resources>
