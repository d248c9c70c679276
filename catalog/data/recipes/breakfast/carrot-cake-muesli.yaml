name:
  da: Gulerodsmysli med rosiner
  en: Carrot cake muesli
description:
  da: Havre og rugflager med revet gulerod, valnødder og krydderierne fra en gulerodskage.
  en: Oats and rye flakes with grated carrot, walnuts and all the spices of a carrot cake.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: carrot, qty: 2, unit: pcs }
  - { ingredientId: oats, qty: 80, unit: g }
  - { ingredientId: rye-flakes, qty: 50, unit: g }
  - { ingredientId: walnuts, qty: 25, unit: g }
  - { ingredientId: raisins, qty: 40, unit: g }
  - { ingredientId: oat-drink, qty: 350, unit: ml }
  - { ingredientId: cinnamon, qty: 1, unit: tsp }
  - { ingredientId: cardamom, qty: 0.25, unit: tsp }
steps:
  - id: grate-carrots
    text:
      da: Skræl gulerødderne, og riv dem fint.
      en: Peel and finely grate the carrots.
    activeMin: 3
    ingredientIds: [carrot]
  - id: mix-flakes
    text:
      da: Hak valnødderne fint, og bland dem med havregryn, rugflager, rosiner, kanel og kardemomme.
      en: Finely chop the walnuts and mix with the oats, rye flakes, raisins, cinnamon and cardamom.
    activeMin: 2
    ingredientIds: [oats, rye-flakes, walnuts, raisins, cinnamon, cardamom]
  - id: toss-muesli
    text:
      da: Vend de revne gulerødder i myslien, og fordel den i skåle.
      en: Toss the grated carrot through the muesli and divide between bowls.
    activeMin: 1
    dependsOn: [grate-carrots, mix-flakes]
  - id: pour-oat-drink
    text:
      da: Hæld havredrikken over, og lad flagerne suge i 3 minutter.
      en: Pour on the oat drink and let the flakes soak for 3 minutes.
    activeMin: 1
    passiveMin: 3
    dependsOn: [toss-muesli]
    ingredientIds: [oat-drink]
reheating:
  da: Spises kold. Myslien kan trække i havredrikken i køleskabet natten over, hvis du vil have den blød.
  en: Eat cold. For a softer muesli, leave it in the oat drink in the fridge overnight.
