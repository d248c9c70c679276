vessel: pan
tint: sky
napkin: checked
cutlery: wooden-spoon
props: [thyme-sprig, mushroom, whole-tomato]
layers:
  - { surface: tomato-sauce }
  - { pieces: [white-bean, white-bean, mushroom, celery], count: 66, coating: tomato-sauce }
  - { pieces: [chicken-leg], region: [0, 0, 34], count: 3, layout: ring, angle: 80, scale: 1.15 }
  - { pieces: [thyme-sprig], count: 1, angle: 20, scale: 0.9 }
