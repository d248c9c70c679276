vessel: bowl
glaze: terracotta
tint: sky
napkin: striped
cutlery: spoon
props: [whole-onion, lentils, whole-carrot]
layers:
  - { surface: fried-rice }
  - { pieces: [lentil], count: 260, scale: 1.1 }
  - { pieces: [carrot-dice], count: 18 }
  - { pieces: [soft-onion], region: [0, 0, 34], count: 46, scale: 1.1 }
  - { pieces: [chopped-herbs], region: inner, count: 16 }
