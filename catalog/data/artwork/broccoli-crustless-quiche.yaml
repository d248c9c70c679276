vessel: bowl
glaze: terracotta
tint: mint
napkin: striped
cutlery: knife-and-fork
props: [broccoli, grated-carrot, egg]
layers:
  - { surface: egg-crust }
  - { pieces: [broccoli], region: inner, count: 16, coating: egg-crust }
  - { pieces: [grated-cheese, sunflower-seed], region: inner, count: 50 }
  - { surface: wedge-cuts }
