vessel: slate
tint: butter
napkin: striped
props: [lime-slice, mango-cube]
layers:
  - copies: [[-44, -32, -30], [44, -32, 30], [0, 36, 0]]
    scale: 1.12
    layers:
      - { pieces: [tortilla], count: 1 }
      - { pieces: [red-cabbage], region: [0, 0, 35, 24], scale: 0.85 }
      - { pieces: [white-fish-piece], region: [0, 0, 30, 3], count: 3, layout: row, angle: 90 }
      - { surface: paprika-dusting, region: [0, 0, 26, 7] }
      - { pieces: [mango-cube], region: [0, 0, 32, 22], count: 7, scale: 0.8 }
      - { pieces: [chopped-herbs], region: [0, 0, 26, 18], count: 10 }
  - { pieces: [lime-wedge], region: [-66, 52, 9], count: 1, angle: 40 }
  - { pieces: [lime-wedge], region: [66, 52, 9], count: 1, angle: -40 }
