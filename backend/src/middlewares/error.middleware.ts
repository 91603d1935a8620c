import type { ErrorBody } from '@yedina/contract/error';
import { limits } from '@yedina/contract/limits';
import type { Locale } from '@yedina/contract/locale';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../errors/refusal';
import type { RefusalCode } from '../locales/refusals';
import { translate } from '../locales/translate';
import { errorPage } from '../pages/error.page';
import { localeOf } from '../routes/request';

/** Every other refusal is a 422: bad input, or a rule that says no. */
const statuses: Partial<Record<RefusalCode, number>> = {
  sign_in_needed: 401,
  sign_in_failed: 401,
  not_allowed: 403,
  not_found: 404,
  request_too_large: 413,
  photo_too_large: 413,
  too_many_requests: 429,
  server_fault: 500,
  gateway_unreachable: 502,
};

/** Marks a route whose errors a person reads in a browser. */
export const asWebPage: RequestHandler = (_request, response, next) => {
  response.locals.isWebPage = true;
  next();
};

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = toRefusal(error);
    if (refusal.code === 'server_fault') logger.error({ err: error }, 'A request failed');
    const locale = localeOf(request);
    const body = toErrorBody(refusal, locale);
    response
      .status(statuses[refusal.code] ?? 422)
      .send(response.locals.isWebPage ? errorPage(body, locale) : body);
  };
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its body parser mark the caller's faults with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413)
    return new Refusal('request_too_large', { kilobytes: limits.jsonBodyBytes / 1000 });
  return new Refusal(status < 500 ? 'unreadable_request' : 'server_fault');
}

function toErrorBody({ code, values, fields }: Refusal, locale: Locale): ErrorBody {
  const message = translate(locale, `refusals.${code}`, values);
  if (!fields) return { error: { code, message } };
  const worded = Object.entries(fields).map(
    ([name, messageIn]) => [name, messageIn(locale)] as const,
  );
  return { error: { code, message, fields: Object.fromEntries(worded) } };
}
