vessel: pot
glaze: red
tint: sky
napkin: checked
cutlery: wooden-spoon
props: [thyme-sprig, whole-carrot, whole-onion]
layers:
  - { surface: gravy }
  - { surface: lentils, region: inner }
  - { pieces: [carrot-slice, celeriac-cube], count: 26 }
  - copies: [[-10, -24, -15], [10, 26, 165]]
    scale: 1.35
    layers:
      - { pieces: [duck-leg], count: 1, angle: 0 }
  - { pieces: [bay-leaf], region: [48, -10, 9], count: 1, angle: 60 }
  - { pieces: [chopped-herbs], count: 20 }
