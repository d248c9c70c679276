vessel: oven-dish
glaze: cream
tint: rose
napkin: checked
cutlery: wooden-spoon
props: [whole-courgette, whole-tomato]
layers:
  - { surface: tomato-sauce }
  - { surface: cheese-crust, region: [0, 0, 73, 66] }
  - copies: [[0, -40, 0], [0, 0, 0], [0, 40, 0]]
    layers:
      - {
          pieces: [courgette-slice],
          region: [0, 0, 66, 3],
          count: 6,
          layout: row,
          angle: 90,
          scale: 1.3,
        }
  - { pieces: [grated-cheese], count: 40 }
  - { pieces: [dried-herbs], count: 40 }
