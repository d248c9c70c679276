vessel: plate
glaze: blue
tint: rose
napkin: checked
cutlery: fork
props: [whole-tomato, soy-glaze]
layers:
  - { pieces: [tomato-slice, mozzarella], region: [0, 0, 52], count: 14, layout: ring, scale: 1.4 }
  - { pieces: [tomato-half], region: center, count: 5, scale: 1.3 }
  - { surface: dark-drizzle, region: [0, 0, 44] }
  - { pieces: [dried-herbs], count: 50 }
