import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { Refusal } from '../errors/refusal';

/** A mobile carrier puts many people behind one address. */
const guestsPerAddress = 10;

/** Node writes an IPv4 address in IPv6's form, which the library is slow to read. */
function unmapped(address: string): string {
  return address.replace(/^::ffff:(?=\d+\.)/, '');
}

export function limitRate(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: (request) => requestsPerMinute * (request.user ? 1 : guestsPerAddress),
    keyGenerator: (request) => request.user?.id ?? ipKeyGenerator(unmapped(request.ip ?? '')),
    legacyHeaders: false,
    handler: (_request, response, next) => {
      response.set('Retry-After', '60');
      next(new Refusal('too_many_requests'));
    },
  });
}
