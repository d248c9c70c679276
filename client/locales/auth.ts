import { defineTranslations } from './define-translations';

export const auth = defineTranslations({
  en: {
    tagline: "Meal plans from this week's deals",
    email: 'E-mail',
    emailError: 'Enter an e-mail address such as ida@example.dk.',
    password: 'Password',
    signIn: {
      submit: 'Sign in',
      passwordError: 'Enter your password.',
      forgotPassword: 'Forgot password?',
      useCode: 'Sign in with a code',
      newUser: 'New here?',
      createAccount: 'Create a free account',
    },
    signUp: {
      title: 'Create account',
      submit: 'Create account',
      passwordHint: 'At least {{length}} characters.',
      passwordError: 'Choose a password of at least {{length}} characters.',
      benefits: {
        dinners: 'Three dinners a week from the deals in your stores',
        prices: 'A recipe, a price and nutrition for every dish',
        free: 'The free version stays free',
      },
      consent: 'By creating an account you accept the terms and the privacy policy.',
    },
  },
  da: {
    tagline: 'Madplaner ud fra ugens tilbud',
    email: 'E-mail',
    emailError: 'Skriv en e-mailadresse, fx ida@example.dk.',
    password: 'Adgangskode',
    signIn: {
      submit: 'Log ind',
      passwordError: 'Skriv din adgangskode.',
      forgotPassword: 'Glemt adgangskode?',
      useCode: 'Log ind med en kode',
      newUser: 'Ny her?',
      createAccount: 'Opret en gratis konto',
    },
    signUp: {
      title: 'Opret konto',
      submit: 'Opret konto',
      passwordHint: 'Mindst {{length}} tegn.',
      passwordError: 'Vælg en adgangskode på mindst {{length}} tegn.',
      benefits: {
        dinners: 'Aftensmad tre gange om ugen ud fra tilbuddene i dine butikker',
        prices: 'Opskrift, pris og næringsindhold til hver ret',
        free: 'Gratisudgaven forbliver gratis',
      },
      consent: 'Når du opretter en konto, accepterer du vilkårene og privatlivspolitikken.',
    },
  },
});
