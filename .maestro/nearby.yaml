appId: org.naqous.app
name: Nearby churches have road times and open their week
---
- runFlow: subflows/launch-at-jounieh.yaml
- assertVisible: 'Near: .*'
- scrollUntilVisible:
    element: '(Typical|Live) traffic.*'
- runFlow: subflows/open-nearest-church.yaml
- scrollUntilVisible:
    element: 'Tomorrow.*'
