appId: app.inkfield
---
- launchApp:
    clearState: true
    clearKeychain: true
- extendedWaitUntil:
    visible: No documents yet
    timeout: 60000
