vessel: tray
tint: rose
napkin: plain
cutlery: knife
props: [mushroom, whole-tomato]
layers:
  - { surface: pizza-base, region: [0, 0, 84, 76] }
  - { surface: tomato-sauce, region: [0, 0, 74, 66] }
  - { pieces: [melted-mozzarella], region: [0, 0, 72, 64], count: 15, scale: 1.1 }
  - {
      pieces: [mushroom, yellow-pepper-strip, red-onion, pepper-ring],
      region: [0, 0, 72, 64],
      count: 24,
    }
  - { pieces: [dried-herbs], region: inner, count: 50 }
  - { surface: grid-cuts, region: [0, 0, 82, 74] }
