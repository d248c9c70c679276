vessel: lunch-box
glaze: blue
tint: butter
napkin: striped
cutlery: fork
props: [lemon-slice, whole-courgette]
layers:
  - { surface: bulgur }
  - {
      pieces: [courgette-slice, red-pepper-strip, yellow-pepper-strip],
      region: [46, 0, 34, 66],
      count: 22,
    }
  - { pieces: [chicken-slice], region: [-28, 0, 54], count: 7, layout: row, angle: -8, scale: 1.3 }
  - { pieces: [chopped-herbs], region: left, count: 16 }
