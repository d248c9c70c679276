name:
  da: Tundeller med kålsalat
  en: Tuna patties with slaw
description:
  da: Sprøde deller af tun og kartoffel med en frisk salat af hvidkål og æble.
  en: Crisp tuna and potato patties with a fresh cabbage and apple slaw.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 1000, unit: g }
  - { ingredientId: white-cabbage, qty: 500, unit: g }
  - { ingredientId: apple, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 5, unit: tbsp }
  - { ingredientId: vinegar, qty: 2, unit: tbsp }
  - { ingredientId: salt, qty: 0.75, unit: tsp }
  - { ingredientId: canned-tuna, qty: 420, unit: g, note: { da: i vand, en: in water } }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: oats, qty: 80, unit: g }
  - { ingredientId: curry-powder, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: boil-potatoes
    text:
      da: Skræl kartoflerne, skær dem i stykker, og kog dem møre i saltet vand.
      en: Peel the potatoes, cut into chunks and boil in salted water until tender.
    activeMin: 7
    passiveMin: 22
    equipment: pot
    ingredientIds: [potato]
  - id: make-slaw
    text:
      da: Snit kålen fint. Fjern kernehusene, og skær æblerne i tynde stave. Vend det hele med olie, eddike og salt.
      en: Finely shred the cabbage and cut the cored apples into matchsticks. Toss with oil, the vinegar and salt.
    activeMin: 7
    ingredientIds: [white-cabbage, apple, rapeseed-oil, vinegar, salt]
    ingredientShares: { rapeseed-oil: 0.2, salt: 0.33 }
  - id: mix-patties
    text:
      da: Dræn og mos kartoflerne, og lad dem dampe af. Rør godt drænet tun, æg, havregryn, karry, salt og peber i, og lad farsen hvile i 10 minutter.
      en: Drain and mash the potatoes and let them steam dry. Mix in the well-drained tuna, eggs, oats, curry powder, salt and pepper and leave to rest for 10 minutes.
    activeMin: 6
    passiveMin: 10
    dependsOn: [boil-potatoes]
    ingredientIds: [canned-tuna, egg, oats, curry-powder, salt, black-pepper]
    ingredientShares: { salt: 0.67 }
  - id: fry-patties
    text:
      da: Form flade deller, og steg dem i olie ved middel varme i 4 minutter på hver side, til de er sprøde og gennemvarme.
      en: Shape flat patties and fry in oil over a medium heat for 4 minutes a side, until crisp and hot through.
    activeMin: 20
    equipment: pan
    dependsOn: [mix-patties]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.8 }
  - id: portion-patties
    text:
      da: Anret dellerne med kålsalaten ved siden af.
      en: Portion out the patties with the slaw on the side.
    activeMin: 1
    dependsOn: [make-slaw, fry-patties]
reheating:
  da: Varm dellerne på en pande eller ved 200 °C i ca. 12 minutter, til de er rygende varme. Salaten spises kold og skal ikke fryses.
  en: Reheat the patties in a frying pan, or at 200 °C for about 12 minutes, until piping hot. Eat the slaw cold and do not freeze it.
