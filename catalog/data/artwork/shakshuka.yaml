vessel: pan
tint: peach
napkin: striped
cutlery: wooden-spoon
props: [whole-tomato, egg, whole-chili]
layers:
  - { surface: tomato-sauce }
  - {
      pieces: [red-pepper-strip, yellow-pepper-strip, tomato-dice],
      count: 36,
      coating: tomato-sauce,
    }
  - { pieces: [poached-egg], region: [0, 0, 40], count: 4, layout: ring }
  - { pieces: [feta], count: 16 }
  - { pieces: [chopped-herbs], count: 36 }
