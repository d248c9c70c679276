vessel: slate
tint: mint
napkin: striped
cutlery: knife
props: [whole-apple, almond, pumpkin-seed]
layers:
  - { pieces: [seed-loaf-slice], region: [-36, 0, 62], count: 4, layout: row, angle: 4, scale: 1.4 }
  - copies: [[44, -4, 84]]
    scale: 1.45
    layers:
      - { pieces: [seed-loaf-slice], count: 1, angle: 0 }
      - { pieces: [apple-wedge], region: [0, 0, 18], count: 4, layout: row, angle: 0 }
