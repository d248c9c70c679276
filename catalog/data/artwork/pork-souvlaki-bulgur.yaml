vessel: plate
glaze: blue
tint: rose
napkin: striped
cutlery: fork
props: [lemon-slice, whole-tomato]
layers:
  - { surface: bulgur, region: [-8, -14, 66, 58] }
  - { pieces: [tomato-half, cucumber-dice], region: [-24, 52, 40, 22], count: 14 }
  - { surface: herb-yoghurt, region: [44, 42, 25] }
  - { pieces: [skewer], region: [-4, -18, 38], count: 3, layout: row, angle: -22, scale: 1.1 }
  - { pieces: [dried-herbs], region: top, count: 30 }
