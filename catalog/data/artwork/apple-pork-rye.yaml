vessel: plate
tint: mint
napkin: striped
cutlery: knife-and-fork
props: [whole-apple, thyme-sprig, whole-onion]
layers:
  - { pieces: [kale], region: bottom-right }
  - { pieces: [rye-slice], region: [-34, 40, 9], count: 1, angle: 20 }
  - { pieces: [fried-apple, fried-apple, soft-onion], region: [-4, -20, 70, 52] }
  - { pieces: [pork-belly], region: [-8, -22, 36], count: 2, layout: row, angle: -25, scale: 1.25 }
  - { pieces: [chopped-herbs], region: top, count: 14 }
