import { MAX_LENGTH } from '@/constants/limits';
import { checkLength } from '@/utils/length-rules';

import type { Context } from '../context';
import { crisisMessage, ONLY_ROW } from '../database/schema';

export async function getCrisisMessage({ db }: Context): Promise<string> {
  const [row] = await db.read(({ orm }) => orm.select().from(crisisMessage));
  return row?.body ?? '';
}

export async function saveCrisisMessage({ db, now }: Context, text: string): Promise<void> {
  const message = { body: text.trim(), updatedAt: now() };
  checkLength(message.body, MAX_LENGTH.crisisMessage);
  await db.write(({ orm }) =>
    orm
      .insert(crisisMessage)
      .values({ id: ONLY_ROW, ...message })
      .onConflictDoUpdate({ target: crisisMessage.id, set: message }),
  );
}
