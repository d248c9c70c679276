vessel: lunch-box
glaze: yellow
tint: lilac
napkin: checked
cutlery: fork
props: [whole-carrot, red-powder]
layers:
  - { pieces: [roast-potato, roast-carrot, roast-potato], count: 46 }
  - { pieces: [chicken-leg], region: [-6, 0, 62], count: 3, layout: row, angle: -15, scale: 1.2 }
  - { pieces: [chopped-herbs], count: 20 }
