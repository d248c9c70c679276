vessel: slate
tint: sky
napkin: checked
cutlery: knife
props: [whole-carrot, oats]
layers:
  - copies: [[-58, -36, 0], [0, -38, 60], [58, -36, 20], [-58, 34, 100], [0, 36, 10], [58, 34, 140]]
    scale: 1.17
    layers:
      - { pieces: [bread-roll], count: 1 }
      - { pieces: [grated-carrot], region: [0, 0, 19], count: 7, scale: 0.5 }
