vessel: bowl
glaze: charcoal
tint: peach
napkin: plain
cutlery: chopsticks
props: [whole-spring-onion, soy-glaze]
layers:
  - { surface: cauliflower-rice }
  - { pieces: [edamame], region: top-right }
  - { pieces: [omelette-strip], region: bottom-right, count: 14, angle: -30 }
  - { pieces: [spring-onion], region: left, count: 24, scale: 1.2 }
  - { pieces: [sesame, chili-flakes], count: 70 }
