vessel: deep-plate
glaze: teal
tint: rose
napkin: plain
cutlery: knife-and-fork
props: [lemon-slice, thyme-sprig, whole-carrot]
layers:
  - { surface: lentils }
  - { pieces: [carrot-dice, celery], count: 40 }
  - { pieces: [white-fish-fillet], count: 1, angle: -22, scale: 1.25 }
  - { pieces: [lemon-slice], region: [22, -8, 9], count: 1 }
  - { pieces: [chopped-herbs], region: middle, count: 22 }
