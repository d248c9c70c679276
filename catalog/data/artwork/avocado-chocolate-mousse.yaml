vessel: glass
glaze: pink
tint: mint
napkin: striped
cutlery: spoon
props: [avocado-half, hazelnut]
layers:
  - { surface: cocoa-cream }
  - {
      pieces: [banana-slice],
      region: [18, -14, 24],
      count: 3,
      layout: row,
      angle: -40,
      scale: 1.35,
    }
  - { pieces: [hazelnut, chopped-nuts], region: [-12, 14, 30], count: 18, scale: 1.3 }
