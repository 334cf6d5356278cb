<resources>
    <bool name="is_light_theme">false</bool>
    <color name="background">#0F1120</color>
    <color name="primary">#A5B4FC</color>
</resources>
