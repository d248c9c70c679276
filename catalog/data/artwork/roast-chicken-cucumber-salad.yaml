vessel: oven-dish
glaze: blue
tint: butter
napkin: striped
cutlery: knife-and-fork
props: [cucumber-slice, thyme-sprig, whole-carrot]
layers:
  - { pieces: [roast-potato, roast-potato, roast-carrot], count: 44, scale: 1.1 }
  - { pieces: [whole-chicken], count: 1, angle: 65, scale: 1.15 }
  - { pieces: [thyme-sprig], region: [50, -40, 9], count: 1, angle: 40 }
