import type { z } from 'zod';
import type { Locale } from './locale';
import { formatMoney } from './money';
import type { Text } from './texts';

/** What can be wrong with one field. The phone's forms and the server say it in the same words. */
const problemTexts = {
  required: { fr: 'Ce champ est obligatoire.', ar: 'هذه الخانة إجبارية.', en: 'This is required.' },
  invalid: {
    fr: 'Cette valeur n’est pas valide.',
    ar: 'هذه القيمة غير صالحة.',
    en: 'This value is not valid.',
  },
  notAChoice: {
    fr: 'Choisissez une des options.',
    ar: 'يرجى تحديد أحد الخيارات.',
    en: 'Choose one of the options.',
  },
  tooShort: {
    fr: 'Au moins {{limit}} caractères.',
    ar: 'أدنى عدد للأحرف هو {{limit}}.',
    en: 'At least {{limit}} characters.',
  },
  tooLong: {
    fr: '{{limit}} caractères au maximum.',
    ar: 'أقصى عدد للأحرف هو {{limit}}.',
    en: 'At most {{limit}} characters.',
  },
  tooSmall: {
    fr: 'Le minimum est {{limit}}.',
    ar: 'الحد الأدنى هو {{limit}}.',
    en: 'The minimum is {{limit}}.',
  },
  tooLarge: {
    fr: 'Le maximum est {{limit}}.',
    ar: 'الحد الأقصى هو {{limit}}.',
    en: 'The maximum is {{limit}}.',
  },
  unprintable: {
    fr: 'Ce texte contient un caractère illisible. Retapez-le.',
    ar: 'في هذا النص حرف غير مقروء. يرجى إعادة كتابته.',
    en: 'This text contains an unreadable character. Type it again.',
  },
  notWhole: {
    fr: 'Entrez un nombre entier, par exemple 3.',
    ar: 'يرجى إدخال عدد دون فاصلة، مثل 3.',
    en: 'Enter a whole number, such as 3.',
  },
  amountUnreadable: {
    fr: 'Entrez un montant en dinars, par exemple 45,500.',
    ar: 'يرجى إدخال مبلغ بالدينار، مثل 45,500.',
    en: 'Enter an amount in dinars, such as 45.500.',
  },
  amountNegative: {
    fr: 'Un montant ne peut pas être négatif.',
    ar: 'لا يمكن أن يكون المبلغ سالبا.',
    en: 'An amount cannot be negative.',
  },
  amountTooPrecise: {
    fr: 'Pas plus de 3 chiffres après la virgule.',
    ar: 'ثلاثة أرقام على الأكثر بعد الفاصلة.',
    en: 'At most 3 digits after the decimal point.',
  },
  ibanShape: {
    fr: 'Entrez un RIB de 20 chiffres, ou un IBAN qui commence par TN59.',
    ar: 'يرجى إدخال رقم حساب (RIB) من 20 رقما، أو رقم IBAN أوله TN59.',
    en: 'Enter a 20-digit RIB, or an IBAN that starts with TN59.',
  },
  ibanMistyped: {
    fr: 'Un chiffre est faux. Comparez avec votre relevé bancaire.',
    ar: 'أحد الأرقام خاطئ. يرجى التثبّت في كشف حسابك.',
    en: 'A digit is wrong. Compare it with your bank statement.',
  },
  phone: {
    fr: 'Entrez un numéro tunisien à 8 chiffres.',
    ar: 'يرجى إدخال رقم هاتف تونسي من 8 أرقام.',
    en: 'Enter an 8-digit Tunisian number.',
  },
  postalCode: {
    fr: 'Un code postal a 4 chiffres.',
    ar: 'يتكوّن الترقيم البريدي من 4 أرقام.',
    en: 'A postal code has 4 digits.',
  },
  outsideTunisia: {
    fr: 'Ce lieu est hors de Tunisie.',
    ar: 'هذا المكان خارج البلاد التونسية.',
    en: 'This place is outside Tunisia.',
  },
  photoNeeded: {
    fr: 'Ajoutez au moins une photo.',
    ar: 'يجب إضافة صورة واحدة على الأقل.',
    en: 'Add at least one photo.',
  },
} satisfies Record<string, Text>;

export type Problem = keyof typeof problemTexts;

interface ProblemParams {
  problem?: Problem;
  limitMillimes?: number;
}

/** Names the problem in a schema's own check, for `describeProblem` to put into words. */
export function problem(
  name: Problem,
  limitMillimes?: number,
): { code: 'custom'; params: ProblemParams } {
  return { code: 'custom', params: { problem: name, limitMillimes } };
}

type Issue = z.core.$ZodRawIssue | z.core.$ZodIssue;

/** Works as a zod error map, and on the issues of a parse made with `reportInput`. */
export function describeProblem(issue: Issue, locale: Locale): string {
  const [name, limit] = classify(issue, locale);
  return problemTexts[name][locale].replace('{{limit}}', String(limit));
}

function classify(
  issue: Issue,
  locale: Locale,
): [problem: Problem, limit?: string | number | bigint] {
  switch (issue.code) {
    case 'custom': {
      const { problem: name = 'invalid', limitMillimes = 0 }: ProblemParams = issue.params ?? {};
      return [name, formatMoney(limitMillimes, locale)];
    }
    case 'too_small':
      if (issue.input === '') return ['required'];
      return [issue.origin === 'string' ? 'tooShort' : 'tooSmall', issue.minimum];
    case 'too_big':
      return [issue.origin === 'string' ? 'tooLong' : 'tooLarge', issue.maximum];
    case 'invalid_value':
      return ['notAChoice'];
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return ['required'];
      return [issue.expected === 'int' ? 'notWhole' : 'invalid'];
    default:
      return ['invalid'];
  }
}
