vessel: deep-plate
glaze: blue
tint: butter
napkin: plain
cutlery: spoon
props: [whole-celeriac, rye-slice, whole-leek]
layers:
  - { surface: white-sauce }
  - { pieces: [celeriac-cube, leek], count: 30, coating: white-sauce }
  - { pieces: [poached-meatball], region: inner, count: 8, scale: 1.15 }
  - { pieces: [chopped-herbs], count: 30 }
