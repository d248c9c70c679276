vessel: bowl
glaze: cream
tint: mint
napkin: striped
cutlery: spoon
props: [whole-chili, yellow-powder, whole-onion]
layers:
  - { surface: orange-curry }
  - { pieces: [beef-mince] }
  - { pieces: [potato-cube], count: 17, scale: 1.1 }
  - { pieces: [pea], count: 52 }
  - { pieces: [chili-slice], region: middle, count: 4, scale: 1.2 }
