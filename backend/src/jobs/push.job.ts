import type { Dependencies } from '../dependencies';
import { sweepEach } from '../lib/sweep';
import { daysBefore } from '../lib/time';
import { takeItemsToPush } from '../repositories/inbox.repository';
import { toInboxItem } from '../views/inbox.view';

/** Push is only a copy of the inbox, so one that fails or is a day old is let go. */
export async function pushInboxItems({
  database,
  clock,
  logger,
  pushSender,
}: Dependencies): Promise<void> {
  if (!pushSender) return;
  const items = await takeItemsToPush(database, daysBefore(clock.now(), 1));
  const oldestFirst = items.toSorted((first, second) => first.serial - second.serial);
  await sweepEach(logger, oldestFirst, (item) =>
    pushSender.send(item.pushToken, toInboxItem(item, item.locale)),
  );
}
