vessel: board
tint: butter
napkin: checked
cutlery: knife
props: [whole-carrot, chickpea]
layers:
  - copies: [[-43, -6, 86], [43, 6, 94]]
    scale: 1.5
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { surface: hummus, region: [0, 0, 31, 22] }
      - { pieces: [grated-carrot], region: [0, 0, 25, 15], count: 34, scale: 0.8 }
      - { pieces: [chickpea], region: [0, 0, 28, 19], count: 5, scale: 0.8 }
