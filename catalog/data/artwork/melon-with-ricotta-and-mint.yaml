vessel: plate
glaze: teal
tint: sand
napkin: plain
cutlery: spoon
props: [mint-sprig, whole-pomegranate, lime-slice]
layers:
  - { pieces: [melon-wedge], region: [0, 0, 44], count: 10, layout: ring, angle: 35, scale: 1.7 }
  - { pieces: [cream-dollop], count: 1, scale: 1.5 }
  - { pieces: [pomegranate-seed], region: inner, count: 36, scale: 1.2 }
  - { pieces: [mint], region: inner, count: 7, scale: 1.2 }
