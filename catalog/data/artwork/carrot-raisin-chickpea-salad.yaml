vessel: lunch-box
glaze: teal
tint: sand
napkin: plain
cutlery: fork
props: [whole-carrot, orange-slice, raisin]
layers:
  - { pieces: [grated-carrot], scale: 1.3 }
  - { pieces: [chickpea], count: 50, scale: 1.1 }
  - { pieces: [orange-segment], region: inner, count: 6, scale: 1.1 }
  - { pieces: [raisin], count: 26, scale: 1.15 }
