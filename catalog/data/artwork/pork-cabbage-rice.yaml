vessel: pan
tint: butter
napkin: striped
cutlery: wooden-spoon
props: [green-cabbage-head, whole-carrot]
layers:
  - { surface: yellow-rice }
  - { pieces: [fried-cabbage, green-cabbage, grated-carrot], count: 46 }
  - { pieces: [pale-mince], count: 56, scale: 1.1 }
