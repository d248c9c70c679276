vessel: glass
glaze: terracotta
tint: mint
napkin: striped
cutlery: spoon
props: [orange-slice, walnut, date]
layers:
  - { surface: yoghurt }
  - { pieces: [orange-segment], region: [0, 0, 30], count: 7, layout: ring, angle: 30, scale: 1.3 }
  - { pieces: [walnut], region: center, count: 3, scale: 1.1 }
  - { surface: cinnamon-dusting, region: [-30, 30, 12] }
