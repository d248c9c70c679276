vessel: oven-dish
glaze: teal
tint: rose
napkin: checked
cutlery: wooden-spoon
props: [whole-leek, pea]
layers:
  - { surface: white-sauce }
  - { pieces: [leek, pea, pea], count: 80, coating: white-sauce }
  - { pieces: [white-fish-piece], region: [54, 0, 24, 66], count: 5, scale: 1.15 }
  - { surface: mash-crust, region: [-26, 0, 58, 84] }
  - { pieces: [chopped-herbs], region: left, count: 14 }
