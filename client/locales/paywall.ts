import { defineTranslations } from './define-translations';

export const paywall = defineTranslations({
  en: {
    title: 'Get the whole week',
    pitch: "Breakfast, lunch and dinner from this week's deals, on one shopping list.",
    appStores: { apple: 'the App Store', google: 'Google Play' },
    periodLabel: 'Billing period',
    tierLabel: 'Subscription',
    periods: { monthly: 'Monthly', yearly: 'Yearly' },
    perPeriod: { monthly: 'a month', yearly: 'a year' },
    audiences: {
      pro: 'All features, for one user',
      student: 'All of Pro at a student price',
      family: 'Up to 4 phones, one shared list',
    },
    saving: 'Save {{amount}}',
    currentPlan: 'Current',
    terms: { trial: '{{count}} days free, then {{price}}', paid: '{{price}} until you cancel' },
    action: {
      trial: 'Start {{count}}-day free trial',
      subscribe: 'Subscribe to {{tier}}',
      verify: 'Verify that you are a student',
      current: 'Your current subscription',
      confirm: 'Activate my subscription',
    },
    purchased: 'Welcome to {{tier}}. The whole week is yours.',
    unconfirmed:
      "Your purchase went through, but we couldn't activate it yet. It is saved, and you won't be charged twice.",
    membersLoseAccess: 'Without Family, the others in your household lose the paid features.',
    member: {
      covered: "You already have everything through {{name}}'s Family subscription.",
      uncovered:
        "You are in {{name}}'s household, and get the whole week when its owner has a Family subscription. Leave the household to get your own plan.",
    },
    renewalTerms:
      'You pay through {{storeName}}. The subscription renews automatically until you cancel it there. The free version stays free.',
    restore: {
      action: 'Restore purchases',
      done: 'Your subscription is restored',
      none: 'We found no active subscription on this store account',
    },
    featuresTitle: 'In every subscription',
    features: {
      week: { title: 'Every meal, all week', detail: 'Snacks and desserts too' },
      list: { title: 'One shopping list', detail: 'In whole packs, by store and aisle' },
      prep: { title: 'Prep night', detail: 'Cook the whole week in two evenings' },
      swaps: { title: 'Unlimited swaps', detail: 'And the cheapest week in one tap' },
      prices: {
        title: 'Price alerts and app prices',
        detail: "Also the deals in the stores' loyalty apps",
      },
      savings: { title: 'See what you save', detail: 'Month by month, with 12 weeks of plans' },
    },
    status: {
      free: 'Three dinners a week',
      member: "Through {{name}}'s subscription",
      trial: 'Trial ends {{date}}',
      paid: 'Paid until {{date}}',
      granted: 'Yours until {{date}}',
      lapsed: '{{tier}} ended {{date}}',
    },
    subscription: {
      title: 'Subscription',
      included: 'Included in your subscription',
      locked: 'With a subscription you get',
      lapsed: 'Your plans, lists and savings are kept. They unlock again when you renew.',
      cancellation: 'It renews automatically unless you cancel it in {{storeName}}.',
      ownPurchase:
        'You also have a subscription of your own. Cancel it in {{storeName}} if you no longer need it.',
      subscribe: 'See subscriptions',
      renew: 'Renew subscription',
      change: 'Change subscription',
      manage: 'Manage in {{storeName}}',
      household: 'See your household',
    },
  },
  da: {
    title: 'Få hele ugen',
    pitch: 'Morgenmad, frokost og aftensmad ud fra ugens tilbud, samlet på én indkøbsliste.',
    appStores: { apple: 'App Store', google: 'Google Play' },
    periodLabel: 'Betalingsperiode',
    tierLabel: 'Abonnement',
    periods: { monthly: 'Månedligt', yearly: 'Årligt' },
    perPeriod: { monthly: 'om måneden', yearly: 'om året' },
    audiences: {
      pro: 'Alle funktioner til én bruger',
      student: 'Alt i Pro til studiepris',
      family: 'Op til 4 telefoner, én liste',
    },
    saving: 'Spar {{amount}}',
    currentPlan: 'Nuværende',
    terms: {
      trial: '{{count}} dage gratis, derefter {{price}}',
      paid: '{{price}}, indtil du opsiger',
    },
    action: {
      trial: 'Prøv gratis i {{count}} dage',
      subscribe: 'Abonner på {{tier}}',
      verify: 'Bekræft, at du studerer',
      current: 'Dit nuværende abonnement',
      confirm: 'Aktivér mit abonnement',
    },
    purchased: 'Velkommen til {{tier}}. Nu har du hele ugen.',
    unconfirmed:
      'Købet er gennemført, men vi kunne ikke aktivere det endnu. Det er gemt, og du kommer ikke til at betale to gange.',
    membersLoseAccess:
      'Uden familieabonnement mister de andre i din husstand de betalte funktioner.',
    member: {
      covered: 'Du har allerede det hele gennem familieabonnementet hos {{name}}.',
      uncovered:
        'Du er med i husstanden hos {{name}}. I får hele ugen, når ejeren har et familieabonnement. Forlad husstanden, hvis du vil have din egen madplan.',
    },
    renewalTerms:
      'Du betaler via {{storeName}}. Abonnementet fornyes automatisk, indtil du opsiger det dér. Gratisudgaven forbliver gratis.',
    restore: {
      action: 'Gendan køb',
      done: 'Dit abonnement er gendannet',
      none: 'Vi fandt ikke noget aktivt abonnement på denne konto',
    },
    featuresTitle: 'Med i alle abonnementer',
    features: {
      week: {
        title: 'Alle måltider, hele ugen',
        detail: 'Også mellemmåltider og desserter',
      },
      list: { title: 'Én indkøbsliste', detail: 'I hele pakker, efter butik og afdeling' },
      prep: { title: 'Prep-aften', detail: 'Lav hele ugens mad på to aftener' },
      swaps: { title: 'Byt så meget, du vil', detail: 'Og få den billigste uge med ét tryk' },
      prices: {
        title: 'Prisalarmer og app-priser',
        detail: 'Også tilbuddene i butikkernes medlemsapps',
      },
      savings: { title: 'Se, hvad du sparer', detail: 'Måned for måned, med 12 ugers madplaner' },
    },
    status: {
      free: 'Aftensmad tre gange om ugen',
      member: 'Gennem abonnementet hos {{name}}',
      trial: 'Prøveperioden slutter {{date}}',
      paid: 'Betalt til {{date}}',
      granted: 'Gælder til og med {{date}}',
      lapsed: '{{tier}}-abonnementet udløb {{date}}',
    },
    subscription: {
      title: 'Abonnement',
      included: 'Med i dit abonnement',
      locked: 'Med et abonnement får du',
      lapsed: 'Dine madplaner, lister og besparelser er gemt. De låses op igen, når du fornyer.',
      cancellation: 'Abonnementet fornyes automatisk, medmindre du opsiger det i {{storeName}}.',
      ownPurchase:
        'Du har også dit eget abonnement. Opsig det i {{storeName}}, hvis du ikke har brug for det.',
      subscribe: 'Se abonnementer',
      renew: 'Forny abonnement',
      change: 'Skift abonnement',
      manage: 'Administrer i {{storeName}}',
      household: 'Se din husstand',
    },
  },
});
