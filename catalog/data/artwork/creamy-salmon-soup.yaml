vessel: bowl
glaze: blue
tint: peach
napkin: plain
cutlery: spoon
props: [dill-sprig, lemon-slice, whole-leek]
layers:
  - { surface: white-sauce }
  - { pieces: [leek, carrot-slice, celeriac-cube], count: 28, coating: white-sauce }
  - { pieces: [salmon-piece], region: inner, count: 9, scale: 1.2 }
  - { pieces: [dill], region: inner, count: 10 }
  - { pieces: [black-pepper], count: 26 }
