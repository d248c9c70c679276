vessel: bowl
glaze: teal
tint: rose
napkin: checked
cutlery: chopsticks
props: [whole-plum, whole-spring-onion]
layers:
  - { surface: noodles }
  - {
      pieces: [cabbage-leaf, plum-wedge],
      region: [0, 0, 54],
      count: 10,
      layout: ring,
      angle: 70,
      scale: 0.95,
    }
  - { pieces: [duck-slice], region: [0, 0, 38], count: 5, layout: row, angle: 70, scale: 1.15 }
  - { pieces: [spring-onion], region: inner, count: 22 }
