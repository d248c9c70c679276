vessel: plate
glaze: blue
tint: rose
napkin: striped
cutlery: knife-and-fork
props: [thyme-sprig, whole-onion, whole-carrot]
layers:
  - { pieces: [cloche], count: 1 }
