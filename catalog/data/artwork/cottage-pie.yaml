vessel: oven-dish
glaze: green
tint: sand
napkin: striped
cutlery: wooden-spoon
props: [whole-carrot, pea, thyme-sprig]
layers:
  - { surface: gravy }
  - { pieces: [beef-mince, pea, beef-mince, carrot-dice], count: 230 }
  - { surface: mash-crust, region: [-20, 0, 66, 84] }
  - { pieces: [chopped-herbs], region: left, count: 14 }
