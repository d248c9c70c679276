name:
  da: Spinatboller i tomatsovs
  en: Spinach and ricotta dumplings
description:
  da: Lette, grønne boller af ricotta og parmesan, bagt i en enkel tomatsovs.
  en: Light green ricotta and Parmesan dumplings baked in a simple tomato sauce.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: spinach, qty: 600, unit: g, note: { da: frossen, en: frozen } }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: dried-basil, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: ricotta, qty: 500, unit: g }
  - { ingredientId: parmesan, qty: 130, unit: g }
  - { ingredientId: egg, qty: 3, unit: pcs }
  - { ingredientId: wheat-flour, qty: 70, unit: g }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
steps:
  - id: thaw-spinach
    text:
      da: Tø spinaten op med en sjat vand i en gryde under låg ved middel varme, til den er gennemvarm.
      en: Thaw the spinach with a splash of water in a covered pan over a medium heat, until hot through.
    activeMin: 2
    passiveMin: 15
    equipment: pot
    ingredientIds: [spinach]
  - id: simmer-sauce
    text:
      da: Hak hvidløget, og steg det kort i olien. Tilsæt tomater, basilikum, salt og peber, og lad sovsen koge lidt ind.
      en: Chop the garlic and fry it briefly in the oil. Add the tomatoes, basil, salt and pepper and let the sauce reduce a little.
    activeMin: 4
    passiveMin: 12
    equipment: pan
    ingredientIds: [garlic, olive-oil, canned-tomatoes, dried-basil, salt, black-pepper]
  - id: mix-dumplings
    text:
      da: Skyl spinaten kold, vrid den helt tør, og hak den. Rør den med drænet ricotta, det meste af den revne parmesan, æg, mel og muskat.
      en: Cool the spinach under the tap, wring it completely dry and chop it. Mix with the drained ricotta, most of the grated Parmesan, eggs, flour and nutmeg.
    activeMin: 8
    dependsOn: [thaw-spinach]
    ingredientIds: [ricotta, parmesan, egg, wheat-flour, nutmeg]
    ingredientShares: { parmesan: 0.77 }
  - id: bake-dumplings
    text:
      da: Hæld sovsen i et fad. Form boller med to skeer, sæt dem i sovsen, og riv resten af parmesanen over. Bag i 25 minutter, til de er faste.
      en: Pour the sauce into a dish. Shape dumplings with two spoons, sit them in the sauce and grate over the remaining Parmesan. Bake for 25 minutes, until firm.
    activeMin: 7
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [simmer-sauce, mix-dumplings]
    ingredientIds: [parmesan]
    ingredientShares: { parmesan: 0.23 }
  - id: portion-dumplings
    text:
      da: Løft forsigtigt bollerne op, og anret dem med sovsen.
      en: Lift out the dumplings carefully and portion them out with the sauce.
    activeMin: 2
    dependsOn: [bake-dumplings]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
