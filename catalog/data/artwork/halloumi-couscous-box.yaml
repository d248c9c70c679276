vessel: lunch-box
glaze: terracotta
tint: sand
napkin: striped
cutlery: fork
props: [pesto, whole-courgette]
layers:
  - { surface: couscous }
  - { pieces: [chopped-herbs], count: 70 }
  - {
      pieces: [courgette-slice, red-pepper-strip, yellow-pepper-strip],
      region: [-40, 0, 40, 66],
      count: 22,
    }
  - { pieces: [halloumi], region: [38, 0, 54], count: 4, layout: row, angle: -10, scale: 1.4 }
