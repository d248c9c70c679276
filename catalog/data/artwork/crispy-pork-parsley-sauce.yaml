vessel: plate
tint: rose
napkin: striped
cutlery: knife-and-fork
props: [parsley-sprig, whole-carrot]
layers:
  - { surface: herb-sauce, region: [-26, 30, 48, 42] }
  - { pieces: [potato], region: [-26, 30, 44, 38], count: 6 }
  - { pieces: [carrot-slice], region: [46, 34, 26, 30], count: 10 }
  - { pieces: [pork-belly], region: [4, -30, 40], count: 4, layout: row, angle: -8, scale: 1.3 }
  - { pieces: [chopped-herbs], region: bottom-left, count: 34 }
