import { sessionSchema, type Session } from '@yedina/contract/auth';
import type { Role } from '@yedina/contract/user';
import supertest, { type Agent, type Test } from 'supertest';
import type { z } from 'zod';

export interface Server {
  url: string;
}

/** Someone signed in, who calls the API as the app would. Tests and the demo are built on this. */
export interface Person {
  id: string;
  session: Session;
  server: Server;
  api: Agent;
}

export function guest(server: Server): Agent {
  return supertest.agent(server.url).set('Accept-Language', 'en');
}

export function personWith(server: Server, session: Session): Person {
  return {
    id: session.user.id,
    session,
    server,
    api: guest(server).auth(session.token, { type: 'bearer' }),
  };
}

export async function signUp(server: Server, role: Role, name = 'Amira Test'): Promise<Person> {
  return personWith(
    server,
    await answerTo(guest(server).post('/dev/sessions').send({ name, role }), sessionSchema),
  );
}

/** The body of a call that has to succeed, checked against the contract. */
export async function answerTo<Body>(call: Test, schema: z.ZodType<Body>): Promise<Body> {
  const response = await call;
  if (!response.ok)
    throw new Error(`${call.method} ${call.url} answered ${response.status}: ${response.text}`);
  return schema.parse(response.body);
}
