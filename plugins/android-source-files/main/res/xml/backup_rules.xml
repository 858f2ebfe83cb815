<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8, which do not support the requireFlags attribute. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
