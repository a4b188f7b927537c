<!--
  Nothing goes to a cloud backup: favourite churches reveal a religion. A direct
  transfer to a new phone takes only the databases, which leaves out the session
  token, whose key cannot leave the old phone.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
