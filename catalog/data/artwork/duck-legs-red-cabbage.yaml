vessel: plate
tint: sage
napkin: striped
cutlery: knife-and-fork
props: [orange-slice, whole-apple, prune]
layers:
  - { pieces: [braised-red-cabbage], region: [30, 26, 48, 50] }
  - { pieces: [roast-potato], region: [-40, 30, 36, 40], count: 6 }
  - { pieces: [prune, fried-apple], region: bottom-right, count: 4 }
  - { pieces: [duck-leg], region: [-4, -28, 9], count: 1, angle: -12, scale: 1.65 }
  - { pieces: [thyme-sprig], region: [-10, -26, 9], count: 1, angle: 30, scale: 0.8 }
