vessel: oven-dish
glaze: blue
tint: butter
napkin: striped
cutlery: knife-and-fork
props: [cucumber-slice, thyme-sprig, whole-carrot]
layers:
  - { pieces: [potato, roast-carrot], region: [0, 0, 82, 74], count: 26 }
  - { pieces: [cucumber-slice], region: [-54, 0, 26, 70], count: 14 }
  - { pieces: [whole-chicken], region: [12, -8, 9], count: 1, angle: 90, scale: 1.2 }
  - { pieces: [thyme-sprig], region: [10, -22, 9], count: 1, angle: -30, scale: 0.8 }
