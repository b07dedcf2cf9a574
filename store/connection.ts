import { create } from 'zustand';

import type { Context } from '@/services/context';
import { AppError } from '@/utils/app-error';

export type Connection =
  | { phase: 'opening' }
  | { phase: 'otherTab' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready'; context: Context };

/** Whether the database is open. Only the crisis screen and start-up work without it. */
export const useConnection = create<Connection>(() => ({ phase: 'opening' }));

export function currentContext(): Context {
  const connection = useConnection.getState();
  if (connection.phase !== 'ready') throw new AppError('common.errors.unexpected');
  return connection.context;
}
