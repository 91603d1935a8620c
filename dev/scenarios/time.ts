import supertest from 'supertest';

export interface Duration {
  days?: number;
  minutes?: number;
  seconds?: number;
}

export function toSeconds({ days = 0, minutes = 0, seconds = 0 }: Duration): number {
  return (days * 24 * 60 + minutes) * 60 + seconds;
}

/** Moves the server's clock on, then runs every sweep. */
export async function letTimePass(server: { url: string }, duration: Duration): Promise<void> {
  await supertest(server.url)
    .post('/dev/clock')
    .send({ advanceSeconds: toSeconds(duration) })
    .expect(200);
}

export function runSweeps(server: { url: string }): Promise<void> {
  return letTimePass(server, {});
}
