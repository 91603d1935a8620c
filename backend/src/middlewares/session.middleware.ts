import type { Role } from '@yedina/contract/user';
import type { Request, RequestHandler } from 'express';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../errors/refusal';
import type { Account } from '../repositories/user.repository';
import { findSessionUser } from '../services/session.service';

declare module 'express-serve-static-core' {
  interface Request {
    /** Null for a guest, and for a session that has ended. */
    user: Account | null;
  }
}

export function bearerTokenOf(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function identifyUser(dependencies: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    const token = bearerTokenOf(request);
    request.user = token ? ((await findSessionUser(dependencies, token)) ?? null) : null;
    next();
  };
}

export function signedInUser(request: Request): Account {
  if (!request.user) throw new Refusal('sign_in_needed');
  return request.user;
}

export function userWithRole(request: Request, role: Role): Account {
  const user = signedInUser(request);
  if (user.role !== role) throw new Refusal('not_allowed');
  return user;
}
