vessel: deep-plate
glaze: teal
tint: rose
napkin: plain
cutlery: fork
props: [basil-sprig, whole-tomato]
layers:
  - { pieces: [white-bean], scale: 1.1 }
  - { pieces: [tomato-slice, mozzarella], region: [0, 0, 40], count: 12, layout: ring, scale: 1.1 }
  - { pieces: [basil], region: inner, count: 7, scale: 1.2 }
  - { pieces: [black-pepper], count: 26 }
