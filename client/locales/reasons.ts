import { defineTranslations } from './define-translations';

export const reasons = defineTranslations({
  en: {
    missingPlan: 'This plan is no longer current',
    energyGoal: 'Enough energy',
    notices: {
      title: 'Good to know',
      storesMissing_one:
        'The flyer from {{stores}} is missing, so the plan uses your other stores.',
      storesMissing_other:
        'The flyers from {{stores}} are missing, so the plan uses your other stores.',
      goalMissed: 'This week misses the goal “{{goal}}” for {{names}}.',
      carbGoalsCancelled: 'Low carb and high carb cancel out, so the plan follows neither.',
      fishTwiceRuledOut: 'Fish twice a week is left out, because someone does not eat fish.',
      mealOmitted: '{{meal}} is left out, because no recipe fits your exclusions.',
      childShortfall:
        "{{name}}'s portions give about {{portionKcal}} kcal a day, and the target is {{kcalTarget}}.",
      raisePortion: "Set {{name}}'s portion to {{percentage}}%",
    },
    deals: {
      title: 'Deals in this plan',
      none: 'None of the deals in your stores beat the regular prices for these dishes.',
      footnote: 'Discounts are measured against estimated regular prices.',
    },
    persons: {
      title: 'An average day',
      energy: 'Energy',
      protein: 'Protein',
      fibre: 'Fibre',
      value: '{{value}} of {{target}} {{unit}}',
      plannedShare: 'The targets cover the planned meals: {{percent}}% of a day.',
    },
    stores: {
      title: 'Stores',
      current: 'Your plan',
      oneFewer: 'One store fewer',
      oneMore: 'One store more',
      change: 'Change the number of stores',
      locked: 'See what one store more or fewer would change',
      footnote: 'The same dishes, priced in other stores.',
    },
  },
  da: {
    missingPlan: 'Madplanen gælder ikke længere',
    energyGoal: 'Nok energi',
    notices: {
      title: 'Godt at vide',
      storesMissing_one:
        'Tilbudsavisen fra {{stores}} mangler, så madplanen bruger dine andre butikker.',
      storesMissing_other:
        'Tilbudsaviserne fra {{stores}} mangler, så madplanen bruger dine andre butikker.',
      goalMissed: 'Ugens madplan når ikke målet “{{goal}}” for {{names}}.',
      carbGoalsCancelled:
        'Få og mange kulhydrater ophæver hinanden, så madplanen følger ingen af målene.',
      fishTwiceRuledOut: 'Fisk to gange om ugen er udeladt, fordi nogen ikke spiser fisk.',
      mealOmitted: '{{meal}} er udeladt, fordi ingen opskrift passer til jeres fravalg.',
      childShortfall:
        'Portionerne til {{name}} giver ca. {{portionKcal}} kcal om dagen, og målet er {{kcalTarget}}.',
      raisePortion: 'Giv {{name}} en portion på {{percentage}}\u00a0%',
    },
    deals: {
      title: 'Tilbud i madplanen',
      none: 'Ingen af tilbuddene i dine butikker slår normalprisen på disse retter.',
      footnote: 'Rabatten er beregnet ud fra anslåede normalpriser.',
    },
    persons: {
      title: 'En gennemsnitsdag',
      energy: 'Energi',
      protein: 'Protein',
      fibre: 'Kostfibre',
      value: '{{value}} af {{target}} {{unit}}',
      plannedShare: 'Målene gælder de planlagte måltider: {{percent}}\u00a0% af en dag.',
    },
    stores: {
      title: 'Butikker',
      current: 'Din madplan',
      oneFewer: 'Én butik færre',
      oneMore: 'Én butik mere',
      change: 'Skift antal butikker',
      locked: 'Se, hvad én butik mere eller mindre betyder',
      footnote: 'De samme retter, købt i andre butikker.',
    },
  },
});
