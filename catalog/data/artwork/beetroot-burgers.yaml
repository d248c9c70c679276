vessel: board
tint: butter
napkin: striped
props: [whole-beetroot, mustard-sauce]
layers:
  - copies: [[-32, 20, 0]]
    scale: 1.2
    layers:
      - { pieces: [bun-top], count: 1 }
      - { pieces: [lettuce], region: [0, 0, 22], count: 6, layout: ring, scale: 0.95 }
      - { pieces: [beetroot-patty], count: 1, scale: 1.08 }
      - { pieces: [cream-dollop], count: 1, scale: 0.85 }
      - { pieces: [red-onion-ring], region: [0, 0, 20], count: 3 }
  - copies: [[42, -32, 0]]
    scale: 1.12
    layers:
      - { pieces: [lettuce], region: [0, 2, 22], count: 6, layout: ring }
      - { pieces: [beetroot-patty], region: [-3, 6, 9], count: 1, scale: 1.15 }
      - { pieces: [bun-top], region: [2, -3, 9], count: 1 }
  - { pieces: [beetroot-slice], region: [56, 50, 22], count: 3 }
  - { pieces: [spinach], region: [-50, -54, 26, 18], count: 3 }
