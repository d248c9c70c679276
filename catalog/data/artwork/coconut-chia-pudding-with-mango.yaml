vessel: glass
glaze: teal
tint: rose
napkin: checked
cutlery: spoon
props: [lime-slice, mango-cube]
layers:
  - { surface: chia-pudding }
  - { pieces: [chia], count: 190 }
  - { pieces: [mango-cube], region: [10, -6, 40], scale: 1.25 }
  - { pieces: [lime-wedge], region: [-32, 32, 9], count: 1, angle: 220 }
