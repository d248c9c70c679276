vessel: tray
tint: sky
napkin: checked
props: [whole-carrot, oats]
layers:
  - copies: [[-52, -36, 0], [0, -38, 60], [52, -36, 20], [-52, 34, 100], [0, 36, 10], [52, 34, 140]]
    scale: 1.08
    layers:
      - { pieces: [bread-roll], count: 1 }
      - { pieces: [grated-carrot], region: [0, 0, 19], count: 7, scale: 0.5 }
