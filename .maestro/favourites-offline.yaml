appId: org.naqous.app
name: A favourite survives a relaunch without a connection
tags:
  - android-only
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: subflows/launch-at-jounieh.yaml
- runFlow: subflows/open-nearest-church.yaml
- tapOn: 'Add .* to favourites'
- setAirplaneMode: enabled
- launchApp
- tapOn: 'Favourites(, tab.*)?'
- assertVisible: 'Last updated .*'
- assertVisible:
    id: church-row
