vessel: deep-plate
tint: peach
napkin: striped
cutlery: spoon
props: [strawberry, blueberry]
layers:
  - { surface: berry-compote }
  - { pieces: [strawberry, raspberry, blueberry], region: inner, count: 20, coating: berry-compote }
  - { surface: cream-swirl, region: inner }
  - { surface: milk, region: [0, 0, 17] }
