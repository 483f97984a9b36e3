# Parameters: LABEL and VALUE. A field's caption and its input have the same label.
appId: app.inkfield
---
- scrollUntilVisible:
    element: ${LABEL}
    centerElement: true
- tapOn:
    text: ${LABEL}
    below: ${LABEL}
- inputText: ${VALUE}
- hideKeyboard
