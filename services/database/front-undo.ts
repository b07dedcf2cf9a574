import type { Session } from './database';

/** @deprecated Import it from `services/front/front-undo`. */
export async function forgetFrontUndo(session: Session): Promise<void> {
  await session.rows(`DELETE FROM local_state WHERE key = 'front.undo'`);
}
