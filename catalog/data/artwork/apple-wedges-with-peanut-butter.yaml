vessel: plate
glaze: teal
tint: sand
napkin: striped
props: [whole-apple, cinnamon-sticks]
layers:
  - { pieces: [apple-wedge], region: [0, 0, 52], count: 13, layout: ring, angle: 25, scale: 1.3 }
  - { surface: peanut-butter, region: [0, 0, 28] }
  - { surface: cinnamon-dusting, region: [40, 30, 20] }
