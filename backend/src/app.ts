import { limits } from '@yedina/contract/limits';
import compression from 'compression';
import express, { type Express } from 'express';
import type { Dependencies } from './dependencies';
import { Refusal } from './errors/refusal';
import { answerErrors } from './middlewares/error.middleware';
import { setSafeHeaders } from './middlewares/headers.middleware';
import { monitorRequests } from './middlewares/monitoring.middleware';
import { limitRate } from './middlewares/rate-limit.middleware';
import { identifyUser } from './middlewares/session.middleware';
import { addAuthRoutes } from './routes/auth.routes';
import { addCertificateRoutes } from './routes/certificate.routes';
import { addFavouriteRoutes } from './routes/favourite.routes';
import { addHealthRoutes } from './routes/health.routes';
import { addInboxRoutes } from './routes/inbox.routes';
import { addMediaRoutes } from './routes/media.routes';
import { addModerationRoutes } from './routes/moderation.routes';
import { addOrderRoutes } from './routes/order.routes';
import { addPageRoutes } from './routes/page.routes';
import { addNotificationRoutes, addPaymentRoutes } from './routes/payment.routes';
import { addPayoutRoutes } from './routes/payout.routes';
import { addProductRoutes } from './routes/product.routes';
import { addProjectRoutes } from './routes/project.routes';
import { addQrChargeRoutes } from './routes/qr-charge.routes';
import { addRefundRoutes } from './routes/refund.routes';
import { addReviewRoutes } from './routes/review.routes';
import { addShopRoutes } from './routes/shop.routes';
import { addUserRoutes } from './routes/user.routes';
import { addWebDeletionRoutes } from './routes/web-deletion.routes';

const routeGroups = [
  addProductRoutes,
  addMediaRoutes,
  addShopRoutes,
  addOrderRoutes,
  addPaymentRoutes,
  addQrChargeRoutes,
  addProjectRoutes,
  addCertificateRoutes,
  addRefundRoutes,
  addPayoutRoutes,
  addReviewRoutes,
  addFavouriteRoutes,
  addInboxRoutes,
  addModerationRoutes,
  addAuthRoutes,
  addUserRoutes,
  addHealthRoutes,
  addPageRoutes,
  addWebDeletionRoutes,
];

export function createApp(dependencies: Dependencies): Express {
  const { logger, metrics, settings } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  // Answers are either never stored or never change, so nothing would use the tag.
  app.disable('etag');

  app.use(monitorRequests(logger, metrics), setSafeHeaders(), compression());
  app.use(identifyUser(dependencies), limitRate(settings.requestsPerMinute));
  addNotificationRoutes(app, dependencies);
  app.use(express.json({ limit: limits.jsonBodyBytes }));
  for (const addRoutes of routeGroups) addRoutes(app, dependencies);

  app.use((_request, _response, next) => next(new Refusal('not_found')));
  app.use(answerErrors(logger));
  return app;
}
