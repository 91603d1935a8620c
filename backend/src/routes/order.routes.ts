import { checkoutSchema } from '@yedina/contract/checkout';
import { newNoteSchema } from '@yedina/contract/note';
import { explanationSchema, orderQuerySchema } from '@yedina/contract/order';
import type { OrderAction } from '@yedina/contract/order-moves';
import { shipmentSchema } from '@yedina/contract/shipment';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../errors/parse-input';
import { found } from '../errors/refusal';
import { signedInUser } from '../middlewares/session.middleware';
import { listOwnOrders } from '../repositories/full-order.repository';
import { checkOut, readCheckout } from '../services/checkout.service';
import {
  acceptOrder,
  cancelOrder,
  closeProblem,
  deliverOrder,
  rejectOrder,
  reportProblem,
  shipOrder,
} from '../services/fulfilment.service';
import { writeOrderNote } from '../services/note.service';
import type { OrderStep } from '../services/order-event.service';
import { actOnOrder, readOrder } from '../services/order.service';
import { confirmTransfer, recordLateTransfer } from '../services/settlement.service';
import { toOrder } from '../views/order.view';
import { mapPage } from '../views/page.view';
import { asCreator, idempotencyKeySchema, idOf } from './request';

export function addOrderRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/orders', async (request, response) => {
    const creator = asCreator(request, signedInUser(request));
    response
      .status(201)
      .json(await checkOut(dependencies, creator, parseInput(checkoutSchema, request.body)));
  });

  router.get('/checkouts/:id', async (request, response) => {
    const buyer = signedInUser(request);
    const key = found(idempotencyKeySchema.safeParse(request.params.id).data);
    response.json(await readCheckout(dependencies, buyer, key));
  });

  router.get('/orders', async (request, response) => {
    const user = signedInUser(request);
    const page = await listOwnOrders(
      dependencies.database,
      user,
      parseInput(orderQuerySchema, request.query),
    );
    response.json(mapPage(page, (order) => toOrder(order, user, dependencies.clock.now())));
  });

  router.get('/orders/:id', async (request, response) => {
    response.json(await readOrder(dependencies, signedInUser(request), idOf(request)));
  });

  router.post('/orders/:id/notes', async (request, response) => {
    const creator = asCreator(request, signedInUser(request));
    const note = parseInput(newNoteSchema, request.body);
    response.status(201).json(await writeOrderNote(dependencies, creator, idOf(request), note));
  });
  addActionRoutes(router, dependencies);
}

function addActionRoutes(router: Router, dependencies: Dependencies): void {
  function addAction(
    action: OrderAction,
    perform: (step: OrderStep, body: unknown) => Promise<void>,
  ): void {
    router.post(`/orders/:id/${action}`, async (request, response) => {
      const asked = {
        user: signedInUser(request),
        orderId: idOf(request),
        action,
        note: parseInput(explanationSchema, request.body),
      };
      response.json(await actOnOrder(dependencies, asked, (step) => perform(step, request.body)));
    });
  }

  addAction('confirm-transfer', confirmTransfer);
  addAction('record-late-transfer', recordLateTransfer);
  addAction('accept', acceptOrder);
  addAction('reject', rejectOrder);
  addAction('ship', (step, body) => shipOrder(step, parseInput(shipmentSchema, body)));
  addAction('deliver', deliverOrder);
  addAction('cancel', (step) => cancelOrder(step, 'cancelled'));
  addAction('report-problem', reportProblem);
  addAction('close-problem', closeProblem);
}
