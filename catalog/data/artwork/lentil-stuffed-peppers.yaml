vessel: oven-dish
glaze: blue
tint: peach
napkin: plain
cutlery: knife-and-fork
props: [walnut, mushroom]
layers:
  - copies: [[-38, -34, -10], [38, 36, 170]]
    scale: 1.2
    layers:
      - { pieces: [red-pepper-half], count: 1, angle: 0 }
      - { surface: lentils, region: [0, 0, 24, 18] }
      - { pieces: [melted-mozzarella], count: 1 }
      - { pieces: [chopped-nuts, chopped-herbs], region: [0, 0, 20, 15], count: 16 }
  - copies: [[38, -34, 190], [-38, 36, 10]]
    scale: 1.2
    layers:
      - { pieces: [yellow-pepper-half], count: 1, angle: 0 }
      - { surface: lentils, region: [0, 0, 24, 18] }
      - { pieces: [melted-mozzarella], count: 1 }
      - { pieces: [chopped-nuts, chopped-herbs], region: [0, 0, 20, 15], count: 16 }
