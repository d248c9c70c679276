vessel: bowl
glaze: green
tint: rose
napkin: checked
cutlery: spoon
props: [strawberry, pumpkin-seed]
layers:
  - { surface: cottage-cheese }
  - { pieces: [strawberry], region: right, count: 14, scale: 1.3 }
  - { pieces: [pumpkin-seed], region: left, count: 22, scale: 1.2 }
