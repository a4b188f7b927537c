appId: org.naqous.app
name: Search starts from the keyboard's search key
---
- runFlow: subflows/launch-at-jounieh.yaml
- tapOn: 'Search(, tab.*)?'
- tapOn: Church, saint, town or diocese
- inputText: saint george
- pressKey: Enter
- tapOn:
    id: church-row
    index: 0
- assertVisible: Directions
