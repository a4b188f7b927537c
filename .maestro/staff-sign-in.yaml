appId: org.naqous.app
name: An editor signs in with an e-mailed code
---
- runFlow: subflows/launch-at-jounieh.yaml
- tapOn: 'Settings(, tab.*)?'
- scrollUntilVisible:
    element: 'Staff sign-in.*'
- tapOn: 'Staff sign-in.*'
- tapOn:
    text: E-mail address
    index: 1
- inputText: editor@naqous.test
- tapOn: Send code
- assertVisible: Check your e-mail
- waitForAnimationToEnd
- runScript: subflows/readSignInCode.js
- inputText: ${output.code}
- assertVisible: Add church
