name:
  da: Hakkebøf med bløde løg
  en: Beef patties with soft onions
description:
  da: Saftige bøffer under et bjerg af søde løg, med skysovs, kartofler og grønne bønner.
  en: Juicy patties under a heap of sweet onions, with pan gravy, potatoes and green beans.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-beef, qty: 500, unit: g }
  - { ingredientId: potato, qty: 1200, unit: g }
  - { ingredientId: green-beans, qty: 400, unit: g }
  - { ingredientId: onion, qty: 5, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 350, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 0.5, unit: pcs }
  - { ingredientId: cornflour, qty: 1.5, unit: tbsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: boil-potatoes
    text:
      da: Skræl kartoflerne, halvér de store, dæk dem med letsaltet vand, og sæt dem over. Lad dem koge næsten møre, ca. 20 minutter i alt.
      en: Peel the potatoes, halve any large ones, cover with lightly salted water and boil until almost tender, about 20 minutes in all.
    activeMin: 8
    passiveMin: 20
    equipment: pot
    ingredientIds: [potato]
  - id: boil-beans
    text:
      da: Nip bønnerne, hvis de er friske, og kog dem med kartoflerne i 6 minutter.
      en: Trim the beans if they are fresh and boil them with the potatoes for 6 minutes.
    activeMin: 2
    passiveMin: 6
    equipment: pot
    dependsOn: [boil-potatoes]
    ingredientIds: [green-beans]
  - id: drain-vegetables
    text:
      da: Hæld vandet fra kartofler og bønner, og lad dem dampe af.
      en: Drain the potatoes and beans and let them steam dry.
    activeMin: 1
    dependsOn: [boil-beans]
  - id: soften-onions
    text:
      da: Skær løgene i tynde skiver, og steg dem langsomt bløde og gyldne i halvdelen af olien med en fjerdedel af saltet. Tag dem af panden.
      en: Thinly slice the onions and fry slowly in half of the oil with a quarter of the salt until soft and golden. Lift them out.
    activeMin: 20
    equipment: pan
    ingredientIds: [onion, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.25 }
  - id: fry-patties
    text:
      da: Form kødet til 2 cm tykke bøffer, og krydr med peber og resten af saltet. Steg dem i resten af olien i 4-5 minutter pr. side, til de er 75 °C i midten.
      en: Shape the beef into patties 2 cm thick and season with the pepper and remaining salt. Fry in the remaining oil for 4–5 minutes a side, to 75 °C in the centre.
    activeMin: 11
    equipment: pan
    dependsOn: [soften-onions]
    ingredientIds: [minced-beef, rapeseed-oil, salt, black-pepper]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.75 }
  - id: make-gravy
    text:
      da: Tag bøfferne op. Rør majsstivelsen ud i det kolde vand, og kog det op på panden med bouillonterningen. Anret bøffer, løg og sovs med kartofler og bønner.
      en: Lift out the patties. Stir the cornflour into the cold water and boil it in the pan with the stock cube. Portion out patties, onions and gravy with the vegetables.
    activeMin: 4
    equipment: pan
    dependsOn: [drain-vegetables, fry-patties]
    ingredientIds: [water, vegetable-stock-cube, cornflour]
reheating:
  da: Varm bøffer og løg i sovsen under låg, og giv kartofler og bønner et par minutter i mikroovnen, til alt er rygende varmt.
  en: Warm the patties and onions in the gravy, covered, and microwave the potatoes and beans until everything is piping hot.
