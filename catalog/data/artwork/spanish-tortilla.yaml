vessel: plate
glaze: terracotta
tint: sand
napkin: checked
cutlery: knife-and-fork
props: [white-cabbage, whole-onion, egg]
layers:
  - { surface: egg-crust, region: [0, 0, 72] }
  - { pieces: [baked-potato-slice], region: [0, 0, 68], count: 20, coating: egg-crust }
  - { pieces: [soft-onion], region: middle, count: 9 }
  - { surface: wedge-cuts, region: [0, 0, 72] }
  - { surface: paprika-dusting, region: center }
