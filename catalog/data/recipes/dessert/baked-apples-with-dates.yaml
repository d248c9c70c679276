name: { da: Bagte æbler med dadler, en: Baked apples with dates }
description:
  da: Møre æbler fyldt med dadler, hasselnødder og kanel.
  en: Tender apples stuffed with dates, hazelnuts and cinnamon.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: apple, qty: 4, unit: pcs }
  - { ingredientId: dates, qty: 100, unit: g }
  - { ingredientId: hazelnuts, qty: 60, unit: g }
  - { ingredientId: cinnamon, qty: 1, unit: tsp }
  - { ingredientId: water, qty: 100, unit: ml }
steps:
  - id: hollow-apples
    text:
      da: Skyl og halvér æblerne, og grav kernehusene ud med en teske. Læg dem i et ovnfast fad med snitfladen opad.
      en: Rinse and halve the apples and scoop out the cores with a teaspoon. Lay them cut side up in an ovenproof dish.
    activeMin: 5
    ingredientIds: [apple]
  - id: mix-filling
    text:
      da: Udsten dadlerne, og hak dem fint sammen med nødderne. Ælt det sammen med kanelen.
      en: Stone the dates and chop them finely with the nuts. Knead together with the cinnamon.
    activeMin: 5
    ingredientIds: [dates, hazelnuts, cinnamon]
  - id: bake-apples
    text:
      da: Pres fyldet ned i æblerne, hæld vandet i fadet, og dæk med stanniol. Bag ved 180 °C i 30 minutter, til æblerne er møre.
      en: Press the filling into the apples, pour the water into the dish and cover with foil. Bake at 180 °C for 30 minutes, until tender.
    activeMin: 3
    passiveMin: 30
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [hollow-apples, mix-filling]
    ingredientIds: [water]
  - id: baste-apples
    text:
      da: Tag fadet ud, dryp æblerne med saften fra bunden, og lad dem hvile i 5 minutter.
      en: Take the dish out, spoon the juices over the apples and leave them to rest for 5 minutes.
    activeMin: 1
    passiveMin: 5
    dependsOn: [bake-apples]
reheating:
  da: Spis æblerne kolde, eller varm dem tildækket i 12 minutter ved 180 °C, til de er rygende varme. Frosne æbler tøs op i køleskabet; de bliver blødere og er bedst varme.
  en: Eat cold, or heat, covered, for 12 minutes at 180 °C until piping hot. Thaw frozen apples in the fridge; they will be softer and are best hot.
