import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** A phone's HTTP cache would otherwise keep orders and addresses after sign-out. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function setSafeHeaders(): RequestHandler[] {
  const securityHeaders = helmet({
    // Our few pages are text and inline style: no script, and nothing fetched.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] },
    },
    // Product photos are public, and nothing private can be had without the bearer header.
    crossOriginResourcePolicy: false,
  });
  return [securityHeaders, forbidCaching];
}
