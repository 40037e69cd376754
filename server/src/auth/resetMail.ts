import type { Language } from '../../../protocol/languages';
import type { Mail } from '../mail/mailer';

interface ResetMailTexts {
  subject: string;
  instruction: string;
  describeValidity: (duration: string) => string;
  disclaimer: string;
}

const TEXTS_BY_LANGUAGE: Record<Language, ResetMailTexts> = {
  en: {
    subject: 'Reset your Benchtag password',
    instruction: 'Enter this code in Benchtag to choose a new password:',
    describeValidity: (duration) => `It works once, within ${duration}.`,
    disclaimer: 'If you did not ask for it, ignore this message. Your password is unchanged.',
  },
  de: {
    subject: 'Dein Benchtag-Passwort zurücksetzen',
    instruction: 'Gib diesen Code in Benchtag ein, um ein neues Passwort festzulegen:',
    describeValidity: (duration) => `Er ist ${duration} gültig und lässt sich nur einmal verwenden.`,
    disclaimer:
      'Falls du ihn nicht angefordert hast, ignoriere diese Nachricht. Dein Passwort bleibt unverändert.',
  },
  es: {
    subject: 'Restablece tu contraseña de Benchtag',
    instruction: 'Introduce este código en Benchtag para elegir una contraseña nueva:',
    describeValidity: (duration) => `Solo se puede usar una vez y caduca en ${duration}.`,
    disclaimer: 'Si no lo has solicitado, ignora este mensaje. Tu contraseña no ha cambiado.',
  },
  fr: {
    subject: 'Réinitialisez votre mot de passe Benchtag',
    instruction: 'Saisissez ce code dans Benchtag pour choisir un nouveau mot de passe\u00a0:',
    describeValidity: (duration) => `Il est à usage unique et expire dans ${duration}.`,
    disclaimer: 'Si vous ne l’avez pas demandé, ignorez ce message. Votre mot de passe reste inchangé.',
  },
  it: {
    subject: 'Reimposta la password di Benchtag',
    instruction: 'Inserisci questo codice in Benchtag per scegliere una nuova password:',
    describeValidity: (duration) => `Si può usare una sola volta e scade tra ${duration}.`,
    disclaimer: 'Se non lo hai richiesto, ignora questo messaggio. La tua password non è cambiata.',
  },
  pl: {
    subject: 'Zresetuj hasło w aplikacji Benchtag',
    instruction: 'Wpisz ten kod w aplikacji Benchtag, aby ustawić nowe hasło:',
    describeValidity: (duration) => `Kod jest jednorazowy i ważny przez ${duration}.`,
    disclaimer:
      'Jeśli ta prośba nie pochodzi od Ciebie, zignoruj tę wiadomość. Twoje hasło pozostaje bez zmian.',
  },
  tr: {
    subject: 'Benchtag şifrenizi sıfırlayın',
    instruction: 'Yeni bir şifre belirlemek için bu kodu Benchtag uygulamasına girin:',
    describeValidity: (duration) => `Kod tek kullanımlıktır ve ${duration} geçerlidir.`,
    disclaimer: 'Bu kodu siz istemediyseniz bu iletiyi dikkate almayın. Şifreniz değişmedi.',
  },
};

interface ResetMailOptions {
  email: string;
  code: string;
  lifetimeMinutes: number;
  language: Language;
}

export function composeResetMail({ email, code, lifetimeMinutes, language }: ResetMailOptions): Mail {
  const { subject, instruction, describeValidity, disclaimer } = TEXTS_BY_LANGUAGE[language];
  const duration = lifetimeMinutes.toLocaleString(language, {
    style: 'unit',
    unit: 'minute',
    unitDisplay: 'long',
  });
  return {
    to: email,
    subject,
    text: [instruction, code, describeValidity(duration), disclaimer].join('\n\n'),
  };
}
