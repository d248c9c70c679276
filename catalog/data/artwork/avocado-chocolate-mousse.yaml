vessel: glass
glaze: pink
tint: mint
napkin: striped
cutlery: spoon
props: [avocado-half, hazelnut]
layers:
  - { surface: cocoa-cream }
  - { pieces: [hazelnut, chopped-nuts], region: [10, -6, 30], count: 20, scale: 1.25 }
