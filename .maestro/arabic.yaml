appId: org.naqous.app
name: Arabic applies at once and after a relaunch
---
- runFlow: subflows/launch-at-jounieh.yaml
- tapOn: 'Settings(, tab.*)?'
- tapOn: 'Language.*'
- tapOn: العربية
- assertVisible: 'الإعدادات.*'
- launchApp
- assertVisible: أقرب الصلوات
- takeScreenshot: screenshots/maestro-arabic
