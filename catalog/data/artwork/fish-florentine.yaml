vessel: oven-dish
glaze: red
tint: sand
napkin: checked
cutlery: wooden-spoon
props: [spinach, cauliflower]
layers:
  - { surface: white-sauce }
  - { pieces: [wilted-spinach, wilted-spinach, spinach], count: 80, scale: 1.15 }
  - { pieces: [cauliflower], count: 12 }
  - { pieces: [white-fish-fillet], region: [0, 0, 66], count: 3, layout: row, angle: 84, scale: 1 }
  - { pieces: [melted-mozzarella], region: [0, 0, 60, 4], count: 3, layout: row, angle: 90 }
  - { pieces: [grated-cheese], region: [0, 0, 66, 30], count: 36 }
