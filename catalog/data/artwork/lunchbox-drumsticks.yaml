vessel: lunch-box
glaze: teal
tint: butter
napkin: checked
cutlery: fork
props: [whole-carrot, red-powder]
layers:
  - { pieces: [potato, roast-carrot, roast-carrot], count: 50 }
  - { pieces: [chicken-leg], region: [-6, 0, 62], count: 3, layout: row, angle: -15, scale: 1.2 }
  - { pieces: [chopped-herbs], count: 20 }
