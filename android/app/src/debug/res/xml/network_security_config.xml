<?xml version="1.0" encoding="utf-8"?>
<!-- A debug build loads its JavaScript from Metro, at whatever address the computer has. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
