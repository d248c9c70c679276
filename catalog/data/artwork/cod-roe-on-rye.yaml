vessel: plate
tint: sage
napkin: striped
cutlery: knife-and-fork
props: [lemon-slice, whole-carrot]
layers:
  - copies: [[-8, -32, -6], [8, 34, -6]]
    scale: 1.18
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { pieces: [cod-roe], region: [0, 0, 30, 3], count: 2, layout: row, angle: 90 }
      - { pieces: [remoulade-dollop], count: 1, scale: 0.8 }
      - { pieces: [carrot-dice, chopped-herbs], region: [0, 0, 10], count: 8, scale: 0.5 }
  - { pieces: [lemon-wedge], region: [58, -20, 9], count: 1, angle: 80 }
