appId: app.inkfield
name: Two people sign, and a relaunch between them stays inside the session
---
- runFlow: steps/launch-empty.yaml
- runFlow: steps/open-w9.yaml
- tapOn:
    id: more-tool
- tapOn:
    id: together-tool
- tapOn: { text: Signer 1, below: Signer 1 }
- inputText: Ana
- pressKey: Enter
- inputText: Ben
- pressKey: Enter
- tapOn:
    id: confirm-signers
- tapOn: { point: '30%,45%' }
- tapOn: Ben, 0 boxes
- tapOn: { point: '70%,55%' }
- tapOn: Start signing
- tapOn: I'm Ana, start
- runFlow: steps/sign-own-box.yaml
- assertVisible: I'm Ben, start
- launchApp
- tapOn: I'm Ben, start
- runFlow: steps/sign-own-box.yaml
- assertVisible: Everyone has signed
