vessel: slate
tint: sky
napkin: striped
cutlery: knife
props: [sweetcorn, lettuce]
layers:
  - copies: [[-38, -24, -10]]
    scale: 1.42
    layers:
      - { pieces: [bread-slice], count: 1, angle: 0 }
      - { pieces: [lettuce], region: [0, 2, 14], count: 4, layout: ring, scale: 0.85 }
      - { pieces: [tuna], region: [0, 2, 23], count: 20, scale: 0.85 }
      - { pieces: [sweetcorn], region: [0, 2, 22], count: 12 }
  - copies: [[38, 30, 10]]
    scale: 1.3
    layers:
      - { pieces: [bread-slice], region: [2, 4, 9], count: 1, angle: 0 }
      - { pieces: [lettuce], region: [0, 2, 22], count: 6, layout: ring, scale: 0.9 }
      - { pieces: [tuna], region: [0, 2, 28], count: 10, layout: ring }
      - { pieces: [bread-slice], region: [-1, -2, 9], count: 1, angle: 0 }
