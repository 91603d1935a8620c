import { idSchema, textSchema } from '@yedina/contract/fields';
import { defaultLocale, locales, type Locale } from '@yedina/contract/locale';
import { pageQuerySchema, type PageQuery } from '@yedina/contract/page';
import type { Request } from 'express';
import { z } from 'zod';
import { parseInput } from '../errors/parse-input';
import { found } from '../errors/refusal';
import type { Account } from '../repositories/user.repository';
import type { Creator } from '../services/idempotency.service';

/** `?lang=` is how the links on a web page override the browser's own choice. */
export function localeOf(request: Request): Locale {
  const preferred = request.query.lang ?? request.acceptsLanguages(...locales);
  return locales.find((locale) => locale === preferred) ?? defaultLocale;
}

/** The `:id` of the path. One that is malformed names nothing. */
export function idOf(request: Request): string {
  return found(idSchema.safeParse(request.params.id).data);
}

/** For optional parameters, where one left blank, as in `?category=`, counts as left out. */
export function filledQueryOf(request: Request): Record<string, unknown> {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
}

export function pageQueryOf(request: Request): PageQuery {
  return parseInput(pageQuerySchema, request.query);
}

export const idempotencyKeySchema = textSchema(0, 200);
const headersSchema = z.object({ 'idempotency-key': idempotencyKeySchema.optional() });

export function asCreator(request: Request, user: Account): Creator {
  return { user, idempotencyKey: parseInput(headersSchema, request.headers)['idempotency-key'] };
}
