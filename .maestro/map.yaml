appId: org.naqous.app
name: The map shows the bundled tiles and the pins
---
- runFlow: subflows/launch-at-jounieh.yaml
- scrollUntilVisible:
    element: Map
- tapOn: Map
- assertVisible: © OpenStreetMap contributors
- tapOn: Zoom out
- takeScreenshot: screenshots/maestro-map
- tapOn:
    id: church-row
- assertVisible: Directions
