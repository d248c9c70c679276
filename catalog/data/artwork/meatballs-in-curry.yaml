vessel: deep-plate
tint: rose
napkin: checked
cutlery: spoon
props: [yellow-powder, whole-apple, whole-onion]
layers:
  - { surface: yellow-curry }
  - { surface: rice, region: [-38, -10, 38, 56] }
  - { pieces: [carrot-dice, apple-dice], region: right, count: 16, coating: yellow-curry }
  - {
      pieces: [poached-meatball],
      region: [26, 4, 46, 62],
      count: 7,
      scale: 1.1,
      coating: yellow-curry,
    }
  - { pieces: [chopped-herbs], region: right, count: 20 }
