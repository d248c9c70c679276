vessel: round-board
tint: peach
napkin: checked
cutlery: knife
props: [whole-leek, whole-tomato, egg]
layers:
  - { surface: pastry, region: [0, 0, 80] }
  - { surface: egg-crust, region: [0, 0, 68] }
  - { pieces: [leek], region: [0, 0, 66], count: 32, scale: 1.2 }
  - { pieces: [grated-cheese], region: middle, count: 20 }
  - { surface: wedge-cuts, region: [0, 0, 79] }
