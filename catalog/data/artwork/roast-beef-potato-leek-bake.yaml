vessel: plate
tint: sky
napkin: plain
cutlery: knife-and-fork
props: [whole-leek, thyme-sprig, whole-tomato]
layers:
  - { surface: white-sauce, region: [-28, 32, 46, 40] }
  - { pieces: [baked-potato-slice, baked-potato-slice, leek], region: [-28, 32, 44, 38], count: 20 }
  - { pieces: [tomato-half], region: [46, 32, 26, 30], count: 7 }
  - { pieces: [beef-slice], region: [0, -32, 54], count: 5, layout: row, angle: 75, scale: 1.15 }
  - { pieces: [black-pepper], region: top, count: 26 }
  - { pieces: [chopped-herbs], region: bottom, count: 14 }
