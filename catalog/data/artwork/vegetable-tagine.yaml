vessel: deep-plate
glaze: terracotta
tint: mint
napkin: striped
cutlery: spoon
props: [cinnamon-sticks, raisin, whole-carrot]
layers:
  - { surface: couscous }
  - { surface: orange-curry, region: [4, 2, 52] }
  - { pieces: [chickpea], region: [4, 2, 52], count: 36 }
  - { pieces: [aubergine-cube, carrot-slice], region: [4, 2, 52], count: 20 }
  - { pieces: [raisin], region: middle, count: 12 }
  - { pieces: [chopped-herbs], region: inner, count: 14 }
