vessel: plate
glaze: blue
tint: rose
napkin: plain
cutlery: knife-and-fork
props: [parsley-sprig, lemon-slice]
layers:
  - { surface: herb-sauce, region: [-22, 40, 44, 32] }
  - { pieces: [potato], region: [-22, 40, 42, 30], count: 5 }
  - { pieces: [carrot-slice], region: [46, 32, 26, 28], count: 10 }
  - { pieces: [breaded-fillet], region: [0, -26, 9], count: 1, angle: -8, scale: 1.5 }
  - { pieces: [lemon-slice], region: [6, -28, 9], count: 1 }
  - { pieces: [coriander], region: [14, -24, 10], count: 2 }
