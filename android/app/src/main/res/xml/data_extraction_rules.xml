<!-- Android 12 and later. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- Only the stories: a new phone has no Keystore key with which to decrypt keychain items. -->
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
