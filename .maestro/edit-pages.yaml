appId: app.inkfield
name: Rotate and delete pages, and undo the deletion in the editor
---
- runFlow: steps/launch-empty.yaml
- runFlow: steps/open-w9.yaml
- tapOn:
    id: more-tool
- tapOn:
    id: pages-tool
- tapOn: Rotate page 3
- tapOn: Delete page 2
- tapOn: Back
- assertVisible: Page 1 of 5
- tapOn:
    id: undo-button
- assertVisible: Page 1 of 6
