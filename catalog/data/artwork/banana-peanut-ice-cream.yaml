vessel: bowl
glaze: pale-blue
tint: rose
napkin: checked
cutlery: spoon
props: [peanut, banana-slice]
layers:
  - {
      pieces: [vanilla-scoop, cocoa-scoop, vanilla-scoop],
      region: [0, 0, 33],
      count: 3,
      layout: ring,
      scale: 1.6,
    }
  - { surface: dark-drizzle, region: [0, 0, 42] }
  - { pieces: [peanut], region: middle, count: 18, scale: 1.15 }
