appId: org.naqous.app
name: A visitor without location picks an area with the search key
---
- launchApp:
    clearState: true
    permissions:
      all: deny
- extendedWaitUntil:
    visible: Pick an area instead
    timeout: 60000
- tapOn: Pick an area instead
- tapOn: Town or district
- inputText: Zahle
- pressKey: Enter
- assertVisible: 'Near: Zahle'
