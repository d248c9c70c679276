name:
  da: Rejesalat med avocado
  en: Prawn and avocado salad
description:
  da: Rejer, avocado og agurk på sprød salat med citronmayonnaise og dild.
  en: Prawns, avocado and cucumber on crisp lettuce with lemon mayonnaise and dill.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: false
fish: true
ingredients:
  - { ingredientId: mayonnaise, qty: 4, unit: tbsp }
  - { ingredientId: lemon, qty: 0.5, unit: pcs }
  - { ingredientId: dill, qty: 10, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: lettuce, qty: 150, unit: g }
  - { ingredientId: cucumber, qty: 200, unit: g }
  - { ingredientId: avocado, qty: 2, unit: pcs }
  - {
      ingredientId: prawns,
      qty: 300,
      unit: g,
      note:
        {
          da: 'kogte og pillede, i lage eller optøede',
          en: 'cooked and peeled, in brine or thawed',
        },
    }
steps:
  - id: mix-dressing
    text:
      da: Rør mayonnaisen med det meste af citronsaften, klippet dild og peber.
      en: Mix the mayonnaise with most of the lemon juice, the snipped dill and the pepper.
    activeMin: 2
    ingredientIds: [mayonnaise, lemon, dill, black-pepper]
    ingredientShares: { lemon: 0.67 }
  - id: cut-vegetables
    text:
      da: Skyl salat og agurk. Ryst salaten tør, og riv den i stykker. Skær agurken i halve skiver.
      en: Rinse the lettuce and cucumber. Shake the lettuce dry and tear it up. Cut the cucumber into half-moons.
    activeMin: 3
    ingredientIds: [lettuce, cucumber]
  - id: dice-avocados
    text:
      da: Fjern sten og skal fra avocadoerne, skær kødet i tern, og vend det i resten af citronsaften.
      en: Stone, peel and dice the avocados and toss in the rest of the lemon juice.
    activeMin: 2
    dependsOn: [mix-dressing]
    ingredientIds: [avocado, lemon]
    ingredientShares: { lemon: 0.33 }
  - id: pack-salad
    text:
      da: Lad rejerne dryppe af, og læg dem på salaten med agurk og avocado. Pak dressingen for sig.
      en: Drain the prawns and arrange on the lettuce with the cucumber and avocado. Pack the dressing separately.
    activeMin: 2
    dependsOn: [cut-vegetables, dice-avocados]
    ingredientIds: [prawns]
reheating:
  da: Spises kold samme dag og opbevares på køl indtil frokost. Tø frosne rejer op i køleskabet natten før.
  en: Eat cold on the day and keep chilled until lunch. Thaw frozen prawns in the fridge the night before.
