vessel: pan
tint: rose
napkin: checked
cutlery: knife-and-fork
props: [beetroot-slice, whole-onion, egg]
layers:
  - {
      pieces: [fried-potato-cube, fried-potato-cube, pork-cube, carrot-dice, soft-onion],
      scale: 1.05,
    }
  - { pieces: [fried-egg], region: [-6, -6, 9], count: 1, scale: 1.5 }
  - { pieces: [beetroot-slice], region: [42, 42, 24], count: 4 }
  - { pieces: [black-pepper], region: center, count: 10 }
