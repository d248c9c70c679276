vessel: plate
tint: mint
napkin: striped
cutlery: knife
props: [orange-slice, milk]
layers:
  - { pieces: [cloche], region: [0, 0, 9], count: 1 }
