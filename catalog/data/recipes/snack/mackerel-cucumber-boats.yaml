name: { da: Agurkebåde med makrel, en: Mackerel cucumber boats }
description:
  da: Makrel i tomat med mayonnaise, serveret i sprød agurk i stedet for på brød.
  en: Mackerel in tomato sauce with mayonnaise, served in crunchy cucumber instead of on bread.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: false
fish: true
ingredients:
  - { ingredientId: cucumber, qty: 1, unit: pcs }
  - { ingredientId: canned-mackerel, qty: 250, unit: g }
  - { ingredientId: mayonnaise, qty: 1, unit: tbsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: hollow-cucumber
    text:
      da: Skyl agurken, flæk den på langs, og skrab kernerne ud med en teske. Dup den tør, og skær den i stykker på 6 cm.
      en: Rinse the cucumber, split it lengthways and scrape out the seeds with a teaspoon. Pat it dry and cut it into 6 cm lengths.
    activeMin: 2
    ingredientIds: [cucumber]
  - id: mash-mackerel
    text:
      da: Mos makrellen groft sammen med tomatsaucen fra dåsen.
      en: Roughly mash the mackerel with the tomato sauce from the tin.
    activeMin: 1
    ingredientIds: [canned-mackerel]
  - id: fill-boats
    text:
      da: Fyld makrellen i agurkestykkerne.
      en: Spoon the mackerel into the pieces of cucumber.
    activeMin: 2
    dependsOn: [hollow-cucumber, mash-mackerel]
  - id: finish
    text:
      da: Sæt en lille klat mayonnaise på hver båd, og drys med peber.
      en: Put a small dot of mayonnaise on each boat and sprinkle with the pepper.
    activeMin: 1
    dependsOn: [fill-boats]
    ingredientIds: [mayonnaise, black-pepper]
reheating:
  da: Spises kolde samme dag. Hold dem på køl, til de skal spises.
  en: Eat cold on the day. Keep chilled until then.
