import { defineTranslations } from './define-translations';

export const onboarding = defineTranslations({
  en: {
    progress: 'Step {{number}} of {{total}}',
    steps: {
      stores: {
        title: 'Where do you shop?',
        message: "Choose at least one store. We'll plan from this week's deals.",
      },
      shopping: {
        title: 'Your weekly shop',
        message: 'Tell us where you live and when you like to shop.',
      },
      persons: {
        title: "Who's eating?",
        message: 'Everyone gets their own portion size, goals and allergies.',
      },
      budget: {
        title: "What's your budget?",
        message: 'You can change all of this later, under Me.',
      },
    },
    firstPerson: {
      title: 'Start with yourself',
      message: 'Then add anyone else you cook for.',
      action: 'Add yourself',
    },
    joinHousehold: 'I have a family invite code',
    finish: 'Make my plan',
  },
  da: {
    progress: 'Trin {{number}} af {{total}}',
    steps: {
      stores: {
        title: 'Hvor handler du?',
        message: 'Vælg mindst én butik. Vi laver madplanen ud fra ugens tilbud.',
      },
      shopping: {
        title: 'Ugens indkøb',
        message: 'Fortæl os, hvor du bor, og hvornår du helst handler.',
      },
      persons: {
        title: 'Hvem spiser med?',
        message: 'Alle får deres egen portionsstørrelse, og vi tager hensyn til mål og allergier.',
      },
      budget: {
        title: 'Hvad er dit budget?',
        message: 'Du kan ændre det hele senere under Mig.',
      },
    },
    firstPerson: {
      title: 'Begynd med dig selv',
      message: 'Tilføj derefter dem, du ellers laver mad til.',
      action: 'Tilføj dig selv',
    },
    joinHousehold: 'Jeg har en invitationskode',
    finish: 'Lav min madplan',
  },
});
