vessel: lunch-box
glaze: blue
tint: butter
napkin: plain
cutlery: fork
props: [split-peas, whole-carrot]
layers:
  - { pieces: [carrot-stick], region: [56, -30, 22], count: 5, layout: row, angle: 88, scale: 1.4 }
  - { pieces: [carrot-stick], region: [56, 32, 22], count: 5, layout: row, angle: 92, scale: 1.4 }
  - copies: [[-54, -42, 0], [-6, -42, 0], [-52, 0, 0], [-4, 0, 0], [-52, 42, 0], [-4, 42, 0]]
    scale: 1.28
    layers:
      - { pieces: [yellow-patty], count: 1 }
