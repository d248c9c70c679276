vessel: plate
glaze: cream
tint: mint
napkin: striped
cutlery: knife-and-fork
props: [whole-beetroot, mustard-sauce]
layers:
  - { pieces: [lettuce], region: [0, 0, 58], count: 10, layout: ring }
  - { surface: quinoa, region: [0, 0, 58] }
  - { pieces: [beetroot-wedge], region: [0, 0, 62], count: 13 }
  - { pieces: [beef-slice], region: [0, 0, 44], count: 5, layout: row, angle: 60 }
  - { pieces: [caper], region: middle, count: 16 }
