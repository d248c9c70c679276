vessel: pot
glaze: terracotta
tint: mint
napkin: striped
cutlery: wooden-spoon
props: [cinnamon-sticks, dried-apricot]
layers:
  - { surface: orange-curry }
  - { pieces: [chickpea], count: 80, coating: orange-curry }
  - { pieces: [sweet-potato-cube, dried-apricot], count: 16 }
  - { pieces: [chicken-leg], region: [0, 0, 32], count: 3, layout: ring, angle: 70, scale: 1.1 }
  - { pieces: [chopped-herbs], count: 24 }
