vessel: plate
tint: lilac
napkin: striped
cutlery: knife-and-fork
props: [whole-carrot, cucumber-slice]
layers:
  - copies: [[-2, -12, -12]]
    scale: 1.7
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { surface: tomato-sauce, region: [0, 0, 29, 20] }
      - { pieces: [mackerel], region: [0, 0, 30, 20], count: 6 }
      - { surface: cream-drizzle, region: [0, 0, 22, 10] }
      - { pieces: [cucumber-slice], region: [14, -4, 14], count: 2, scale: 0.85 }
  - { pieces: [carrot-stick], region: [12, 54, 14], count: 3, layout: row, angle: -12, scale: 1.4 }
