vessel: bowl
glaze: teal
tint: rose
napkin: checked
props: [yellow-powder, roast-chickpea]
layers:
  - { pieces: [roast-chickpea], scale: 1.35 }
  - { pieces: [roast-chickpea, chickpea], region: inner, count: 60, scale: 1.4 }
