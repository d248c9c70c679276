vessel: bowl
glaze: pale-blue
tint: rose
napkin: plain
cutlery: chopsticks
props: [lime-slice, peanut-butter]
layers:
  - { surface: peanut-sauce }
  - { pieces: [broccoli, tofu, red-pepper-strip, tofu], count: 52, scale: 1.15 }
  - { surface: peanut-drizzle, region: middle }
  - { pieces: [lime-wedge], region: [44, -40, 9], count: 1, angle: 45 }
