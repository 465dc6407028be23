<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- Secure storage stays behind: its key never leaves the old phone. -->
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="journal" />
  </device-transfer>
</data-extraction-rules>
