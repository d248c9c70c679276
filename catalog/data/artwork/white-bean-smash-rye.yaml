vessel: board
tint: peach
napkin: plain
cutlery: knife
props: [whole-tomato, white-bean]
layers:
  - copies: [[-43, -6, 86], [43, 6, 94]]
    scale: 1.5
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { surface: white-mash, region: [0, 0, 31, 22] }
      - { pieces: [white-bean], region: [0, 0, 30, 21], count: 8, scale: 0.8 }
      - {
          pieces: [tomato-slice],
          region: [0, 0, 26, 3],
          count: 3,
          layout: row,
          angle: 90,
          scale: 0.85,
        }
      - { pieces: [dried-herbs], region: [0, 0, 28, 20], count: 26 }
