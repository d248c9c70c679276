name:
  da: Pita med kikærter i karry
  en: Curried chickpea pitta
description:
  da: Cremet karrysalat af kikærter, æble og rosiner, lige til at fylde i et pitabrød.
  en: A creamy curried salad of chickpeas, apple and raisins to spoon into pitta.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chickpeas, qty: 400, unit: g }
  - { ingredientId: apple, qty: 1, unit: pcs }
  - { ingredientId: celery, qty: 100, unit: g }
  - { ingredientId: plain-yoghurt, qty: 150, unit: g }
  - { ingredientId: curry-powder, qty: 2, unit: tsp }
  - { ingredientId: raisins, qty: 30, unit: g }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: pita, qty: 3, unit: pcs }
steps:
  - id: crush-chickpeas
    text:
      da: Skyl kikærterne, lad dem dryppe af, og mos dem groft med en gaffel.
      en: Rinse and drain the chickpeas and crush them roughly with a fork.
    activeMin: 2
    ingredientIds: [chickpeas]
  - id: dice-apple
    text:
      da: Skyl æble og bladselleri, fjern kernehuset, og skær begge dele i små tern.
      en: Rinse the apple and celery, core the apple and finely dice both.
    activeMin: 3
    ingredientIds: [apple, celery]
  - id: mix-filling
    text:
      da: Rør yoghurten med karry, salt og peber, og vend kikærter, æble, selleri og rosiner i.
      en: Mix the yoghurt with the curry powder, salt and pepper and fold in the chickpeas, apple, celery and raisins.
    activeMin: 2
    dependsOn: [crush-chickpeas, dice-apple]
    ingredientIds: [plain-yoghurt, curry-powder, raisins, salt, black-pepper]
  - id: pack-pitas
    text:
      da: Halvér pitabrødene, og åbn dem til lommer; er de stive, så lun dem kort på brødristeren. Pak fyldet for sig, og kom det i lige før frokost.
      en: Halve the pittas and open them into pockets; if they are stiff, warm them briefly in the toaster. Pack the filling separately and spoon it in just before lunch.
    activeMin: 2
    dependsOn: [mix-filling]
    ingredientIds: [pita]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
