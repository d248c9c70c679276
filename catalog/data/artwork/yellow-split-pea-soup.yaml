vessel: bowl
glaze: green
tint: rose
napkin: striped
cutlery: spoon
props: [split-peas, whole-carrot, thyme-sprig]
layers:
  - { surface: pea-soup }
  - { pieces: [yellow-lentil], count: 70, coating: pea-soup }
  - { pieces: [carrot-slice, potato-cube], region: inner, count: 22, coating: pea-soup }
  - { surface: paprika-dusting, region: center }
  - { pieces: [dried-herbs], count: 30 }
