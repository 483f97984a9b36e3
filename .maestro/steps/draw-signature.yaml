appId: app.inkfield
---
- swipe:
    from:
      id: ink-canvas
    direction: RIGHT
    duration: 600
