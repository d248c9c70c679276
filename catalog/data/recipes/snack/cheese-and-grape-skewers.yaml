name: { da: Ostepinde med druer, en: Cheese and grape skewers }
description:
  da: Tern af ost, søde druer og kold agurk på pind.
  en: Cubes of cheese, sweet grapes and cold cucumber on a stick.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: firm-cheese, qty: 110, unit: g }
  - { ingredientId: grapes, qty: 160, unit: g }
  - { ingredientId: cucumber, qty: 0.5, unit: pcs }
steps:
  - id: cut-cheese
    text:
      da: Skær osten i tern på 2 cm. Er den i skiver, så rul dem stramt, og skær rullerne i bidder.
      en: Cut the cheese into 2 cm cubes. If it is sliced, roll the slices up tightly and cut the rolls into bite-sized pieces.
    activeMin: 2
    ingredientIds: [firm-cheese]
  - id: halve-grapes
    text:
      da: Skyl druerne, og halvér dem på langs. Skær dem i kvarte til små børn.
      en: Rinse the grapes and halve them lengthways. Quarter them for small children.
    activeMin: 2
    ingredientIds: [grapes]
  - id: cut-cucumber
    text:
      da: Skyl agurken, flæk den på langs, og skær den i tykke halvmåner.
      en: Rinse the cucumber, split it lengthways and cut it into thick half-moons.
    activeMin: 1
    ingredientIds: [cucumber]
  - id: thread-skewers
    text:
      da: Sæt skiftevis ost, druer og agurk på små træspyd. Til små børn lægges det hele løst i en bøtte.
      en: Thread the cheese, grapes and cucumber alternately onto short skewers. For small children, put them loose in a tub.
    activeMin: 3
    dependsOn: [cut-cheese, halve-grapes, cut-cucumber]
reheating:
  da: Spises kolde. Opbevares tildækket i køleskabet.
  en: Eat cold. Keep covered in the fridge.
