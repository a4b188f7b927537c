appId: org.naqous.app
---
- launchApp:
    clearState: true
    clearKeychain: true
    permissions:
      all: allow
- setLocation:
    latitude: 33.9808
    longitude: 35.6178
- extendedWaitUntil:
    visible: 'Nearby.*'
    timeout: 60000
- runFlow:
    when:
      visible: Find the next mass near you
    commands:
      - tapOn: Use my location
- extendedWaitUntil:
    visible: Soonest prayers
    timeout: 30000
