vessel: bowl
glaze: terracotta
tint: sage
napkin: striped
cutlery: spoon
props: [milk, raisin]
layers:
  - { surface: milk }
  - { surface: oats, region: [-6, 4, 62] }
  - { pieces: [banana-slice], region: top-right, count: 7, scale: 1.3 }
  - { pieces: [raisin], region: bottom-left, count: 16, scale: 1.2 }
  - { surface: cinnamon-dusting, region: center }
