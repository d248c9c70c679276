vessel: plate
tint: sage
napkin: checked
props: [whole-apple, orange-slice]
layers:
  - { pieces: [brand-mark], count: 1 }
  - { pieces: [mint, grape], region: [0, 0, 64], count: 24, layout: ring, angle: 90 }
