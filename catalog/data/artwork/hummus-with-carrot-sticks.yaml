vessel: plate
glaze: blue
tint: peach
napkin: plain
props: [lemon-slice, chickpea]
layers:
  - { surface: hummus, region: [-22, -8, 52, 56] }
  - { surface: oil, region: [-22, -8, 20] }
  - { pieces: [chickpea], region: [-22, -8, 22], count: 9 }
  - { surface: paprika-dusting, region: [-36, 18, 14] }
  - { pieces: [carrot-stick], region: [46, 14, 30, 56], count: 7, angle: -70, scale: 1.4 }
