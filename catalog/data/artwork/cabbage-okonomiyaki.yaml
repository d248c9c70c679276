vessel: plate
glaze: charcoal
tint: butter
napkin: plain
cutlery: chopsticks
props: [green-cabbage-head, soy-glaze]
layers:
  - { surface: cake-crust, region: inner }
  - { pieces: [fried-cabbage, grated-carrot, green-cabbage], region: inner, count: 70 }
  - { surface: dark-drizzle, region: [0, 0, 58] }
  - copies: [[0, 0, 80]]
    layers:
      - { surface: cream-drizzle, region: [0, 0, 54] }
  - { pieces: [green-cabbage], region: center, count: 9, scale: 0.8 }
