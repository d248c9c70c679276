vessel: plate
glaze: pale-blue
tint: peach
napkin: striped
cutlery: knife-and-fork
props: [lemon-slice, whole-carrot]
layers:
  - copies: [[0, -2, -14]]
    scale: 1.85
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { pieces: [cod-roe], region: [0, 0, 27, 3], count: 3, layout: row, angle: 90, scale: 0.95 }
      - { surface: curry-dressing, region: [2, 3, 16, 8] }
      - { pieces: [grated-carrot, white-cabbage], region: [2, 3, 16, 8], count: 12, scale: 0.5 }
  - { pieces: [lemon-wedge], region: [14, 62, 9], count: 1, angle: 170, scale: 1.2 }
