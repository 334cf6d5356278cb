<resources>
    <bool name="is_light_theme">true</bool>
    <color name="background">#F6F7FB</color>
    <color name="primary">#4F46E5</color>
    <color name="ic_launcher_background">#4F46E5</color>
</resources>
