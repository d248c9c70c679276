vessel: plate
glaze: pink
tint: sky
napkin: striped
cutlery: spoon
props: [strawberry, mint-sprig]
layers:
  - { pieces: [cloche], count: 1 }
