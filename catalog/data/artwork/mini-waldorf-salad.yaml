vessel: bowl
glaze: green
tint: peach
napkin: striped
cutlery: fork
props: [whole-apple, walnut, whole-celery]
layers:
  - { surface: yoghurt }
  - { pieces: [apple-dice, apple-dice, celery, grape], count: 76, scale: 1.3 }
  - { pieces: [walnut], region: inner, count: 9, scale: 1.2 }
