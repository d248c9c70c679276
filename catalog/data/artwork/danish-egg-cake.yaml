vessel: pan
tint: sky
napkin: striped
cutlery: knife
props: [whole-tomato, rye-slice, egg]
layers:
  - { surface: egg-crust }
  - { pieces: [tomato-slice], region: [0, 0, 44], count: 7, layout: ring, scale: 1.1 }
  - { pieces: [chives], region: center, count: 60 }
  - { pieces: [chives], count: 60 }
