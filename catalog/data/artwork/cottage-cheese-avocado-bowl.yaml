vessel: bowl
glaze: terracotta
tint: sky
napkin: striped
cutlery: fork
props: [avocado-half, whole-tomato]
layers:
  - { surface: cottage-cheese }
  - { pieces: [tomato-half], region: bottom-right, count: 8, scale: 1.2 }
  - { pieces: [cucumber-slice], region: bottom-left, count: 6, scale: 1.1 }
  - { pieces: [avocado-slice], region: [0, -32, 40], count: 5, layout: row, angle: 70, scale: 1.25 }
  - { pieces: [pumpkin-seed], region: middle, count: 16 }
