vessel: plate
glaze: teal
tint: rose
napkin: striped
props: [cucumber-slice, whole-garlic]
layers:
  - { pieces: [cauliflower], region: [0, 0, 60], count: 12, layout: ring, angle: 180, scale: 1.25 }
  - { surface: herb-yoghurt, region: [0, 0, 40] }
  - { pieces: [cucumber-dice], region: [0, 0, 30], count: 8, scale: 0.8 }
  - { surface: honey-drizzle, region: [0, 0, 18] }
