vessel: round-board
tint: butter
napkin: striped
props: [lime-slice, mango-cube]
layers:
  - copies: [[-38, -22, -60], [38, -22, 60], [0, 42, 0]]
    layers:
      - { pieces: [tortilla], count: 1 }
      - { pieces: [red-cabbage], region: [0, 0, 33, 22] }
      - { pieces: [white-fish-piece], region: [0, 0, 30, 3], count: 3, layout: row, angle: 90 }
      - { surface: paprika-dusting, region: [0, 0, 26, 7] }
      - { pieces: [mango-cube], region: [0, 0, 32, 22], count: 7, scale: 0.8 }
      - { surface: cream-drizzle, region: [0, 0, 24, 12] }
  - { pieces: [lime-wedge], region: [0, -64, 9], count: 1, angle: 0 }
