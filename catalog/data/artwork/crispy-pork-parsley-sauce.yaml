vessel: plate
glaze: pale-blue
tint: rose
napkin: striped
cutlery: knife-and-fork
props: [parsley-sprig, whole-carrot]
layers:
  - { surface: herb-sauce, region: [-26, 38, 50, 38] }
  - { pieces: [potato], region: [-26, 38, 46, 34], count: 5 }
  - { pieces: [carrot-slice], region: [46, 34, 26, 30], count: 10 }
  - copies: [[-4, -54, -10], [4, -29, -3], [-2, -4, -11]]
    scale: 1.15
    layers:
      - { pieces: [pork-belly], count: 1, angle: 0 }
  - { pieces: [chopped-herbs], region: bottom-left, count: 34 }
