vessel: oven-dish
glaze: blue
tint: rose
napkin: plain
cutlery: spoon
props: [cinnamon-sticks, date, hazelnut]
layers:
  - { surface: broth }
  - copies: [[-38, -34, 0], [38, -34, 0], [-38, 34, 0], [38, 34, 0]]
    scale: 1.3
    layers:
      - { pieces: [baked-apple], count: 1 }
      - { pieces: [raisin, chopped-nuts], region: [0, 0, 12], count: 14 }
  - { pieces: [cinnamon-sticks], count: 1, angle: -30, scale: 0.8 }
