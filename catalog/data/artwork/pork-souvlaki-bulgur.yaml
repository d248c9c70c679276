vessel: plate
glaze: blue
tint: rose
napkin: striped
cutlery: fork
props: [lemon-slice, whole-tomato]
layers:
  - { surface: bulgur, region: [-36, 34, 42] }
  - { pieces: [tomato-half, cucumber-dice], region: [10, 58, 24, 18], count: 9 }
  - { surface: herb-yoghurt, region: [50, 26, 26] }
  - { pieces: [skewer], region: [-4, -26, 40], count: 3, layout: row, angle: -16, scale: 1.1 }
  - { pieces: [dried-herbs], region: top, count: 30 }
