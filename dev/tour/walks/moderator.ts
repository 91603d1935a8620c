import { queues } from '@yedina/contract/moderation';
import type { Visit } from '../visit';

export async function walkAsModerator({ signInAs, tap, see, shoot }: Visit): Promise<void> {
  await signInAs('moderator');
  await see('moderator.findOrder');
  await shoot('desk');
  for (const queue of queues) {
    await tap(`moderator.queue_${queue}`);
    await shoot(queue);
    await tap('common.back');
  }
  await tap('moderator.queue_problems', /\d, /);
  await shoot('order-with-problem');
}
