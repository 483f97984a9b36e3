appId: app.inkfield
name: Fill and sign a W-9, relaunch, and preview its export
---
- runFlow: steps/launch-empty.yaml
- runFlow: steps/open-w9.yaml
- tapOn:
    id: text-tool
- tapOn:
    id: page-sheet-1
- inputText: Ana Rivera
- tapOn:
    id: keyboard-bar-close
- tapOn:
    id: signature-tool
- runFlow: steps/draw-signature.yaml
- tapOn: Save and place
- assertVisible:
    id: editor-screen
- pressKey: Home
- waitForAnimationToEnd
- launchApp
- tapOn: .*W-9.*
- tapOn:
    id: more-tool
- tapOn:
    id: fields-tool
- scrollUntilVisible:
    element: .*Ana Rivera.*
    timeout: 60000
- tapOn: Back
- tapOn:
    id: done-button
- assertVisible: Ready to send
- tapOn: Preview every page
- assertVisible:
    id: export-preview-screen
