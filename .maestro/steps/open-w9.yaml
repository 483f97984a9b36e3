appId: app.inkfield
---
- tapOn: Tax forms
- tapOn:
    text: Fill on page
    childOf:
      id: tax-form-w-9
- assertVisible:
    id: page-sheet-1
