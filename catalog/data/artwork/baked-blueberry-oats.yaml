vessel: oven-dish
tint: rose
napkin: plain
cutlery: spoon
props: [blueberry, banana-slice]
layers:
  - { surface: cake-crust }
  - { pieces: [oat-flake], count: 130, scale: 1.1 }
  - { surface: grid-cuts }
  - { pieces: [banana-slice], region: inner, count: 6, scale: 1.1 }
  - { pieces: [blueberry], count: 42, scale: 1.1 }
