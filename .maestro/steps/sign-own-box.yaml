appId: app.inkfield
---
- tapOn: Go to my first box
- tapOn: Sign here
- runFlow: draw-signature.yaml
- tapOn: Place on the page
- tapOn: Finish
