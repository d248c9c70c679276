vessel: tray
tint: peach
napkin: plain
cutlery: knife-and-fork
props: [thyme-sprig, whole-parsnip, whole-carrot]
layers:
  - { pieces: [roast-potato, roast-carrot, roast-parsnip, onion-wedge], count: 48, scale: 1.1 }
  - copies: [[-38, -32, -25], [38, -28, 200], [-34, 34, 20], [40, 36, 150]]
    scale: 1.08
    layers:
      - { pieces: [chicken-leg], count: 1, angle: 0 }
  - { pieces: [thyme-sprig], count: 1, angle: -40 }
  - { pieces: [dried-herbs], count: 40 }
