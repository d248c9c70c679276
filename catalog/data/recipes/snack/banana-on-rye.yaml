name: { da: Bananmad med kanel, en: Banana on rye with cinnamon }
description:
  da: 'Eftermiddagens klassiker: rugbrød, koldt smør og tykke skiver banan.'
  en: 'The Danish afternoon classic: rye bread, cold butter and thick slices of banana.'
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: rye-bread, qty: 3, unit: slice }
  - { ingredientId: butter, qty: 10, unit: g }
  - { ingredientId: banana, qty: 2, unit: pcs }
  - { ingredientId: cinnamon, qty: 0.25, unit: tsp }
steps:
  - id: butter-bread
    text:
      da: Smør rugbrødet med et tyndt lag smør helt ud til kanten.
      en: Spread the rye bread thinly with the butter, right to the edges.
    activeMin: 1
    ingredientIds: [rye-bread, butter]
  - id: slice-bananas
    text:
      da: Skræl bananerne, og skær dem i skrå skiver på cirka 1 cm.
      en: Peel the bananas and cut them on the diagonal into slices about 1 cm thick.
    activeMin: 1
    ingredientIds: [banana]
  - id: top-bread
    text:
      da: Læg bananskiverne taglagt på brødet.
      en: Overlap the banana slices on the bread.
    activeMin: 1
    dependsOn: [butter-bread, slice-bananas]
  - id: finish
    text:
      da: Drys med kanel, og skær madderne over. Klap dem sammen, hvis de skal med i madkassen.
      en: Dust with the cinnamon and cut each slice in half. Sandwich the halves together if they are going in a lunch box.
    activeMin: 1
    dependsOn: [top-bread]
    ingredientIds: [cinnamon]
reheating:
  da: Smøres samme dag og spises kold.
  en: Make on the day and eat cold.
