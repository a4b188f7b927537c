appId: org.naqous.app
---
- scrollUntilVisible:
    element:
      id: church-row
- tapOn:
    id: church-row
    index: 0
- assertVisible: Directions
