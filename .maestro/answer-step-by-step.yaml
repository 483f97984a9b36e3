appId: app.inkfield
name: Answer the W-9 questions from My details, and meet the Pro screen on the second use
---
- runFlow: steps/launch-empty.yaml
- tapOn: My details
- runFlow: { file: steps/enter-detail.yaml, env: { LABEL: Full name, VALUE: Ana Rivera } }
- runFlow: { file: steps/enter-detail.yaml, env: { LABEL: Street address, VALUE: 418 Pecan St } }
- runFlow: { file: steps/enter-detail.yaml, env: { LABEL: City, VALUE: Austin } }
- runFlow: { file: steps/enter-detail.yaml, env: { LABEL: State, VALUE: TX } }
- runFlow: { file: steps/enter-detail.yaml, env: { LABEL: ZIP code, VALUE: '78701' } }
- runFlow: { file: steps/enter-detail.yaml, env: { LABEL: SSN or ITIN, VALUE: '123456789' } }
- tapOn: Save
- tapOn: Tax forms
- tapOn: Answer step by step.*
- tapOn: 'Yes'
- tapOn: Next
- tapOn: Individual or sole proprietor.*
- repeat:
    times: 6
    while:
      notVisible: Are you subject to backup withholding\?
    commands:
      - tapOn: Next
- tapOn: 'No'
- tapOn: Next
- tapOn: Next
- assertVisible: Review your answers
- tapOn: Fill the form
- assertVisible:
    id: page-sheet-1
- tapOn: Back
- tapOn: Tax forms
- tapOn: Answer step by step.*
- assertVisible:
    id: pro-screen
