vessel: plate
glaze: green
tint: butter
napkin: checked
cutlery: knife-and-fork
props: [whole-tomato, rye-slice]
layers:
  - { pieces: [cloche], count: 1 }
