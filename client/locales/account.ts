import { defineTranslations } from './define-translations';

export const account = defineTranslations({
  en: {
    title: 'Account',
    offline: 'Changes to your account need a connection.',
    dataTitle: 'Your data',
    name: {
      title: 'Change name',
      label: 'Your name',
      hint: 'Your household sees it on the shopping list.',
      error: 'Enter a name of up to {{length}} characters.',
    },
    export: { title: 'Export my data', subtitle: 'Everything we store, as a JSON file' },
    code: {
      send: 'Send code',
      title: 'Check your e-mail',
      label: '{{length}}-digit code',
      message: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
      resend: 'Send a new code',
      resendDelay: 'Code sent. You can get a new one in {{seconds}} s',
      changeEmail: 'Use another e-mail',
    },
    codeSignIn: {
      title: 'Sign in with a code',
      heading: 'No password needed',
      message: "Enter your e-mail, and we'll send you a code to sign in with.",
      consent:
        'If the e-mail has no account yet, we create a free one, and you accept the terms and the privacy policy.',
    },
    forgotPassword: {
      title: 'Forgot password',
      heading: "Let's get you back in",
      message: "We'll e-mail you a code. Sign in with it, then choose a new password.",
    },
    password: {
      change: 'Change password',
      title: 'Choose a new password',
      label: 'New password',
      submit: 'Save password',
      saved: 'Your password is saved',
      skip: 'Not now',
      messages: {
        requested: 'You will use it the next time you sign in.',
        forgotten: "You're signed in. Choose the password you will use next time.",
        revoked:
          'Your e-mail is now confirmed. To keep your account safe, we removed the old password and signed out other phones.',
      },
    },
    reauthentication: {
      title: "Confirm that it's you",
      message: 'Enter the password for {{email}}, or get a code by e-mail.',
      password: 'Current password',
      useCode: 'Send me a code instead',
    },
    signOut: {
      title: 'Sign out and lose changes?',
      message_one:
        "1 change to your shopping list hasn't been sent yet. It is lost if you sign out now.",
      message_other:
        "{{count}} changes to your shopping list haven't been sent yet. They are lost if you sign out now.",
      confirm: 'Sign out anyway',
      cancel: 'Stay signed in',
    },
    deletion: {
      title: 'Delete account',
      heading: "This can't be undone",
      message:
        'We delete your account with its meal plans, shopping lists, savings, streak and price alerts.',
      members:
        'The others in your household keep their accounts, but lose the shared plan and list.',
      subscription:
        "Deleting your account doesn't stop a subscription. Cancel it in {{storeName}}.",
      confirmation: 'I understand that my data is deleted for good',
      submit: 'Delete my account',
      done: 'Your account is deleted',
    },
    student: {
      title: 'Student price',
      heading: 'Verify that you are a student',
      message:
        'We send a code to your e-mail at a Danish school or university. You only do this once.',
      emailLabel: 'Student e-mail',
      emailHint: 'For example abc123@alumni.ku.dk',
      submit: 'Verify',
      verified: {
        title: "You're verified",
        message: 'You can now subscribe at the student price.',
      },
    },
    family: {
      title: 'Family',
      memberCount: '{{memberCount}} of {{maxCount}} phones',
      unnamed: 'No name',
      self: '{{name}} (you)',
      ownerRole: 'Owner, decides the plan',
      memberRole: 'Shares the plan and the list',
      full: 'Your household is full. Remove a member to invite someone else.',
      ownerLapsed:
        'The shared plan and list are locked for your members until you renew your Family subscription.',
      memberLapsed:
        "{{name}}'s Family subscription has ended. The shared plan and list return when it is renewed.",
      locked: {
        title: 'Share the plan with your family',
        phones: 'Up to {{count}} people, each on their own phone',
        list: 'One shopping list that updates as you shop',
        plan: 'Everyone sees the plan and can cook from it',
      },
      remove: {
        title: 'Remove {{name}}?',
        message:
          '{{name}} keeps their account, but loses the shared plan and list. The current invite code stops working.',
        confirm: 'Remove {{name}}',
      },
      leave: {
        action: 'Leave household',
        title: 'Leave the household?',
        message:
          'You lose the shared plan and list, and go back to your own. Your likes, streak and price alerts stay with you.',
        confirm: 'Leave',
        done: 'You have left the household',
      },
    },
    invite: {
      title: 'Invite your household',
      message:
        'They enter the code in the app on their own phone. A code works for {{count}} days.',
      create: 'Create invite code',
      renew: 'Replace with a new code',
      share: 'Share code',
      expiry: 'Expires {{date}}',
      shareMessage:
        'Join my household in Sparegryde, so we can share the meal plan and the shopping list. Enter the invite code {{code}} in the app before {{date}}.',
    },
    join: {
      title: 'Join a household',
      rowSubtitle: 'Free with an invite code',
      heading: 'Got an invite?',
      message:
        "Enter the code from your household's owner to share their meal plan and shopping list.",
      codeLabel: 'Invite code',
      codeError: 'The code has {{length}} characters.',
      submit: 'Join household',
      ownData: 'Your own plan and settings are kept, and return if you leave.',
      done: "You have joined {{name}}'s household",
    },
  },
  da: {
    title: 'Konto',
    offline: 'Du skal have forbindelse for at ændre din konto.',
    dataTitle: 'Dine data',
    name: {
      title: 'Skift navn',
      label: 'Dit navn',
      hint: 'Din husstand ser det på indkøbslisten.',
      error: 'Skriv et navn på højst {{length}} tegn.',
    },
    export: { title: 'Hent mine data', subtitle: 'Alt, hvad vi gemmer, som JSON-fil' },
    code: {
      send: 'Send kode',
      title: 'Tjek din e-mail',
      label: 'Kode på {{length}} cifre',
      message: 'Vi har sendt en kode til {{email}}. Den virker i {{minutes}} minutter.',
      resend: 'Send en ny kode',
      resendDelay: 'Koden er sendt. Du kan få en ny om {{seconds}} sek.',
      changeEmail: 'Brug en anden e-mail',
    },
    codeSignIn: {
      title: 'Log ind med en kode',
      heading: 'Uden adgangskode',
      message: 'Skriv din e-mail, så sender vi en kode, du kan logge ind med.',
      consent:
        'Hvis du ikke har en konto, opretter vi en gratis til dig. Dermed accepterer du vilkårene og privatlivspolitikken.',
    },
    forgotPassword: {
      title: 'Glemt adgangskode',
      heading: 'Vi hjælper dig ind igen',
      message: 'Vi sender en kode til din e-mail. Log ind med den, og vælg så en ny adgangskode.',
    },
    password: {
      change: 'Skift adgangskode',
      title: 'Vælg ny adgangskode',
      label: 'Ny adgangskode',
      submit: 'Gem adgangskode',
      saved: 'Din adgangskode er gemt',
      skip: 'Ikke nu',
      messages: {
        requested: 'Du skal bruge den, næste gang du logger ind.',
        forgotten: 'Du er logget ind. Vælg den adgangskode, du vil bruge næste gang.',
        revoked:
          'Din e-mail er nu bekræftet. For at beskytte din konto har vi fjernet den gamle adgangskode og logget andre telefoner ud.',
      },
    },
    reauthentication: {
      title: 'Bekræft, at det er dig',
      message: 'Skriv adgangskoden til {{email}}, eller få en kode på e-mail.',
      password: 'Nuværende adgangskode',
      useCode: 'Send mig en kode i stedet',
    },
    signOut: {
      title: 'Vil du logge ud og miste ændringer?',
      message_one:
        '1 ændring på din indkøbsliste er ikke sendt endnu. Den går tabt, hvis du logger ud nu.',
      message_other:
        '{{count}} ændringer på din indkøbsliste er ikke sendt endnu. De går tabt, hvis du logger ud nu.',
      confirm: 'Log ud alligevel',
      cancel: 'Forbliv logget ind',
    },
    deletion: {
      title: 'Slet konto',
      heading: 'Det kan ikke fortrydes',
      message:
        'Vi sletter din konto og dine madplaner, indkøbslister, besparelser, prisalarmer og uger i træk.',
      members:
        'De andre i din husstand beholder deres konti, men mister den fælles madplan og liste.',
      subscription:
        'Et abonnement stopper ikke, når du sletter kontoen. Opsig det i {{storeName}}.',
      confirmation: 'Jeg forstår, at mine data slettes for altid',
      submit: 'Slet min konto',
      done: 'Din konto er slettet',
    },
    student: {
      title: 'Studiepris',
      heading: 'Bekræft, at du studerer',
      message:
        'Vi sender en kode til din e-mail fra et dansk uddannelsessted. Du skal kun gøre det én gang.',
      emailLabel: 'Studiemail',
      emailHint: 'Fx abc123@alumni.ku.dk',
      submit: 'Bekræft',
      verified: {
        title: 'Din studiemail er bekræftet',
        message: 'Du kan nu abonnere til studiepris.',
      },
    },
    family: {
      title: 'Familie',
      memberCount: '{{memberCount}} af {{maxCount}} telefoner',
      unnamed: 'Uden navn',
      self: '{{name}} (dig)',
      ownerRole: 'Ejer, bestemmer madplanen',
      memberRole: 'Deler madplan og liste',
      full: 'Der er ikke plads til flere. Fjern et medlem, hvis du vil invitere et nyt.',
      ownerLapsed:
        'Den fælles madplan og liste er låst for dine medlemmer, indtil du fornyer dit familieabonnement.',
      memberLapsed:
        'Familieabonnementet hos {{name}} er udløbet. Den fælles madplan og liste kommer tilbage, når det fornyes.',
      locked: {
        title: 'Del madplanen med familien',
        phones: 'Op til {{count}} personer på hver sin telefon',
        list: 'Én indkøbsliste, der opdateres, mens I handler',
        plan: 'Alle ser madplanen og kan lave mad efter den',
      },
      remove: {
        title: 'Vil du fjerne {{name}}?',
        message:
          '{{name}} beholder sin konto, men mister den fælles madplan og liste. Den nuværende invitationskode holder op med at virke.',
        confirm: 'Fjern {{name}}',
      },
      leave: {
        action: 'Forlad husstanden',
        title: 'Vil du forlade husstanden?',
        message:
          'Du mister den fælles madplan og liste og går tilbage til din egen. Dine favoritter, uger i træk og prisalarmer følger med dig.',
        confirm: 'Forlad',
        done: 'Du har forladt husstanden',
      },
    },
    invite: {
      title: 'Invitér din husstand',
      message:
        'De andre skriver koden i appen på deres egen telefon. Koden virker i {{count}} dage.',
      create: 'Opret invitationskode',
      renew: 'Lav en ny kode',
      share: 'Del koden',
      expiry: 'Udløber {{date}}',
      shareMessage:
        'Kom med i min husstand i Sparegryde, så vi kan dele madplan og indkøbsliste. Skriv invitationskoden {{code}} i appen inden {{date}}.',
    },
    join: {
      title: 'Kom med i en husstand',
      rowSubtitle: 'Gratis med en invitationskode',
      heading: 'Er du inviteret?',
      message: 'Skriv koden fra husstandens ejer, så deler I madplan og indkøbsliste.',
      codeLabel: 'Invitationskode',
      codeError: 'Koden er på {{length}} tegn.',
      submit: 'Kom med',
      ownData:
        'Din egen madplan og dine indstillinger gemmes og kommer tilbage, hvis du forlader husstanden.',
      done: 'Du er nu med i husstanden hos {{name}}',
    },
  },
});
