vessel: bowl
glaze: charcoal
tint: sky
napkin: plain
cutlery: spoon
props: [pumpkin-wedge, orange-slice]
layers:
  - { surface: pumpkin-soup }
  - { surface: cream-swirl, region: inner }
  - { pieces: [roast-chickpea], region: [10, 6, 32], count: 24 }
  - { surface: paprika-dusting, region: [-18, -16, 22] }
