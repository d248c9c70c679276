name:
  da: Knækbrød med flødeost og radiser
  en: Cream cheese and radish crispbread
description:
  da: Sprødt knækbrød med pebret flødeost, radiser og agurk og clementiner til.
  en: Crunchy crispbread with peppery cream cheese, radishes and cucumber, and clementines on the side.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: radish, qty: 125, unit: g }
  - { ingredientId: cucumber, qty: 0.5, unit: pcs }
  - { ingredientId: cream-cheese, qty: 150, unit: g }
  - { ingredientId: crispbread, qty: 130, unit: g }
  - { ingredientId: clementine, qty: 4, unit: pcs }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: slice-vegetables
    text:
      da: Nip top og rod af radiserne. Skyl radiser og agurk, og skær dem i tynde skiver.
      en: Top and tail the radishes. Rinse the radishes and cucumber and slice them thinly.
    activeMin: 3
    ingredientIds: [radish, cucumber]
  - id: season-cheese
    text:
      da: Rør flødeosten blød med friskkværnet peber.
      en: Beat the cream cheese with freshly ground pepper until soft.
    activeMin: 1
    ingredientIds: [cream-cheese, black-pepper]
  - id: top-crispbread
    text:
      da: Smør osten på knækbrødet, og dæk den med radiser og agurk.
      en: Spread the cheese on the crispbread and cover with the radishes and cucumber.
    activeMin: 3
    dependsOn: [slice-vegetables, season-cheese]
    ingredientIds: [crispbread]
  - id: peel-clementines
    text:
      da: Pil clementinerne, del dem i både, og spis dem til.
      en: Peel the clementines, pull them into segments and serve alongside.
    activeMin: 2
    dependsOn: [top-crispbread]
    ingredientIds: [clementine]
reheating:
  da: Spises nysmurt, så knækbrødet er sprødt. Skal det med, så pak ost og grønt for sig, og hold det koldt.
  en: Eat freshly spread, while crisp. To take it with you, pack the cheese and vegetables separately and keep them cold.
