<resources>
    <string name="share_target_label">Llenar y firmar</string>
</resources>
