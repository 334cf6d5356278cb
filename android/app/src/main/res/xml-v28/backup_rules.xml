<!-- Android 9 to 11: the equivalent of data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
