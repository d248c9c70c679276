vessel: glass
glaze: red
tint: mint
napkin: striped
cutlery: spoon
props: [whole-apple, breadcrumbs]
layers:
  - { surface: apple-compote }
  - { surface: breadcrumbs, region: [0, 0, 50] }
  - { pieces: [cream-dollop], region: [0, 0, 14], count: 3, layout: ring, scale: 1.35 }
  - { pieces: [crumble], region: center, count: 9, scale: 0.5 }
