vessel: plate
glaze: pale-blue
tint: sand
napkin: striped
cutlery: knife-and-fork
props: [strawberry, egg]
layers:
  - copies: [[-14, -32, 0], [-32, 12, 0], [4, -6, 0]]
    scale: 1.42
    layers:
      - { pieces: [pancake], count: 1 }
  - { surface: berry-compote, region: [36, 36, 32] }
  - { pieces: [strawberry], region: [36, 34, 38], count: 7, scale: 1.15 }
  - { pieces: [strawberry], region: [-2, -8, 20], count: 2, scale: 1.2 }
