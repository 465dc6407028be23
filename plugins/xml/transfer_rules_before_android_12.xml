<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="journal" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
