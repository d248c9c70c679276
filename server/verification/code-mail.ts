import { VERIFICATION_CODE_LIFETIME_MIN } from '@sparegryde/domain/api/account';
import type { Language, LocalizedText } from '@sparegryde/domain/schemas/common';
import type { CodeKey } from '../models/verification-codes';
import type { MailMessage } from '../services/mailer';

const INSTRUCTIONS: Record<CodeKey['purpose'], LocalizedText> = {
  'sign-in': {
    da: 'Skriv denne kode i Sparegryde for at logge ind:',
    en: 'Enter this code in Sparegryde to sign in:',
  },
  student: {
    da: 'Skriv denne kode i Sparegryde for at bekræfte, at du er studerende:',
    en: 'Enter this code in Sparegryde to confirm that you are a student:',
  },
};

const SUBJECT: LocalizedText = { da: 'Din kode til Sparegryde', en: 'Your Sparegryde code' };

const FOOTER: LocalizedText = {
  da: `Koden virker én gang og i ${VERIFICATION_CODE_LIFETIME_MIN} minutter. Giv den ikke til andre. Har du ikke bedt om den, kan du se bort fra denne mail.`,
  en: `The code works once, for ${VERIFICATION_CODE_LIFETIME_MIN} minutes. Don't share it. If you didn't ask for it, you can ignore this e-mail.`,
};

export function composeCodeMail(
  purpose: CodeKey['purpose'],
  code: string,
  language: Language,
): Omit<MailMessage, 'to'> {
  return {
    subject: SUBJECT[language],
    text: [INSTRUCTIONS[purpose][language], code, FOOTER[language]].join('\n\n'),
  };
}
