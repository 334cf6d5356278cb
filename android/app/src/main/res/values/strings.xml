<resources>
    <string name="app_name">Quillstep</string>
</resources>
