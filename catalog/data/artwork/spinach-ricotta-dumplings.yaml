vessel: deep-plate
tint: sky
napkin: plain
cutlery: fork
props: [spinach, whole-tomato]
layers:
  - { surface: tomato-sauce }
  - { pieces: [tomato-dice], count: 20, coating: tomato-sauce }
  - { pieces: [green-dumpling], region: inner, count: 9, scale: 1.12 }
  - { pieces: [parmesan], region: inner, count: 24 }
  - { pieces: [black-pepper], count: 16 }
