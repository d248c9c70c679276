name:
  da: Ostemad med peberfrugt
  en: Cheese and pepper on rye
description:
  da: Rugbrød med ost og sprød peberfrugt, og et æble i både ved siden af.
  en: Rye bread with cheese and crisp pepper, with apple wedges on the side.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: rye-bread, qty: 5, unit: slice }
  - { ingredientId: firm-cheese, qty: 5, unit: slice }
  - { ingredientId: bell-pepper, qty: 1, unit: pcs }
  - { ingredientId: apple, qty: 2, unit: pcs }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: lay-cheese
    text:
      da: Læg osten på rugbrødet, og skær skiverne over.
      en: Lay the cheese on the rye bread and cut the slices in half.
    activeMin: 2
    ingredientIds: [rye-bread, firm-cheese]
  - id: slice-pepper
    text:
      da: Fjern kernerne fra peberfrugten, og skær den i tynde ringe.
      en: Deseed the pepper and slice it into thin rings.
    activeMin: 2
    ingredientIds: [bell-pepper]
  - id: top-bread
    text:
      da: Læg ringene på ostemadderne, og kværn lidt peber over.
      en: Arrange the rings on the cheese and grind over a little black pepper.
    activeMin: 1
    dependsOn: [lay-cheese, slice-pepper]
    ingredientIds: [black-pepper]
  - id: cut-apples
    text:
      da: Skær æblerne i både, og spis dem til sammen med resten af peberfrugten.
      en: Cut the apples into wedges and serve alongside with any leftover pepper.
    activeMin: 1
    dependsOn: [top-bread]
    ingredientIds: [apple]
reheating:
  da: Spises kold. Madderne kan smøres aftenen før og ligge tildækket i køleskabet.
  en: Eat cold. The sandwiches can be made the night before and kept covered in the fridge.
