import { z } from 'zod';
import { readBankAccount } from './iban';
import { limits } from './limits';
import { readAmount } from './money';
import { readPhone } from './phone';
import { problem, type Problem } from './problems';
import { plainDigits } from './typing';

/** Control characters other than line breaks and tabs, and halves of an emoji. */
const unprintable = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

function refuse(context: z.core.$RefinementCtx, name: Problem): never {
  context.addIssue(problem(name));
  return z.NEVER;
}

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();

export function textSchema(minimumLength: number, maximumLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minimumLength)
    .max(maximumLength)
    .refine((text) => !unprintable.test(text), problem('unprintable'));
}

/** A text that may be left blank, which is stored as null. */
export function optionalTextSchema(maximumLength: number): z.ZodType<string | null, string | null> {
  return textSchema(0, maximumLength)
    .nullable()
    .transform((text) => (text === '' ? null : text));
}

export function millimesSchema(minimum = 0, maximum: number = limits.amountMillimes): z.ZodInt {
  return z
    .int()
    .refine((amount) => amount >= minimum, problem('tooSmall', minimum))
    .refine((amount) => amount <= maximum, problem('tooLarge', maximum));
}

/** Any characters will do, since only its letters and digits are used. */
export const searchTextSchema = z.string().trim().max(limits.searchLength);

export const reasonRequestSchema = z.object({ reason: textSchema(3, limits.reasonLength) });

/** Dinars typed into a form, as millimes. */
export const typedAmountSchema = z
  .string()
  .trim()
  .min(1)
  .transform((typed, context) => {
    const amount = readAmount(typed);
    return 'problem' in amount ? refuse(context, amount.problem) : amount.millimes;
  });

/** A count typed into a form. */
export const typedCountSchema = z
  .string()
  .trim()
  .min(1)
  .transform((typed, context) => {
    const digits = plainDigits(typed);
    if (!/^\d+(\s\d{3})*$/.test(digits)) return refuse(context, 'notWhole');
    return Number(digits.replace(/\s/g, ''));
  });

export const ibanSchema = textSchema(1, 60).transform((typed, context) => {
  const account = readBankAccount(typed);
  return 'problem' in account ? refuse(context, account.problem) : account.iban;
});

export const phoneSchema = textSchema(1, 30).transform(
  (typed, context) => readPhone(typed) ?? refuse(context, 'phone'),
);

export const postalCodeSchema = textSchema(1, 30)
  .transform((typed) => plainDigits(typed).replace(/\s/g, ''))
  .refine((code) => /^\d{4}$/.test(code), problem('postalCode'));
