appId: org.naqous.app
name: A bell sets a reminder
---
- runFlow: subflows/launch-at-jounieh.yaml
- runFlow: subflows/open-nearest-church.yaml
- scrollUntilVisible:
    element: 'Remind me: .*'
- tapOn: 'Remind me: .*'
- tapOn: 'Every time.*'
# Android 14 asks for exact alarms.
- tapOn:
    text: Not now
    optional: true
- assertVisible: 'Reminder set: .*'
