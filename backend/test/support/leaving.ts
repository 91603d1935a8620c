import { placeOrder } from '@yedina/dev/scenarios/orders';
import { guest, personWith } from '@yedina/dev/scenarios/people';
import { bringTo } from '@yedina/dev/scenarios/sales';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { tokenWith } from './sign-in';

export const leave = (person, body) => person.api.delete('/me').send(body).expect(204);

/** Signs in for real, with this one word in the name, the e-mail and the provider's id. */
export async function personCalled(server, word, role) {
  const { photoKeys } = await addProduct(await verifiedSeller(server));
  const claims = {
    sub: word,
    name: word,
    email: `${word}@example.com`,
    picture: `${server.url}/media/${photoKeys[0]}`,
  };
  const { body } = await guest(server)
    .post('/auth/social')
    .send(await tokenWith(server, claims));
  const person = personWith(server, body);
  await person.api
    .patch('/me')
    .send({ role, pushToken: `${word}-push-token` })
    .expect(200);
  return person;
}

export async function sell(seller, buyer, status, product) {
  return bringTo(status, {
    buyer,
    seller,
    order: await placeOrder(buyer, product ?? (await addProduct(seller))),
  });
}
