vessel: plate
tint: sand
napkin: checked
cutlery: knife-and-fork
props: [whole-tomato, rye-slice]
layers:
  - { pieces: [brand-mark], count: 1 }
  - { pieces: [basil, radish], region: [0, 0, 64], count: 22, layout: ring, angle: 90 }
