vessel: lunch-box
glaze: red
tint: mint
napkin: checked
cutlery: fork
props: [red-cabbage-head, egg]
layers:
  - { pieces: [red-cabbage], region: [44, 0, 38, 70], scale: 1.15 }
  - { pieces: [rye-slice], region: [-36, 34, 9], count: 1, angle: 4, scale: 1.12 }
  - { pieces: [rye-slice], region: [-34, 40, 9], count: 1, angle: -3, scale: 1.08 }
  - { pieces: [pork-patty], region: [-34, -32, 46, 38], count: 4, scale: 1.15 }
