import type { Context } from '@/services/context';
import { describeError } from '@/utils/app-error';

import { currentContext } from './connection';
import { showToast } from './toasts';

export type Service<Args extends unknown[], Result> = (
  context: Context,
  ...args: Args
) => Promise<Result>;
export type Outcome<Result> = { ok: true; value: Result } | { ok: false; message: string };

/** Calls a service. It never throws: the caller shows a failure's message where it belongs. */
export async function attempt<Args extends unknown[], Result>(
  service: Service<Args, Result>,
  ...args: Args
): Promise<Outcome<Result>> {
  try {
    return { ok: true, value: await service(currentContext(), ...args) };
  } catch (error) {
    return { ok: false, message: describeError(error) };
  }
}

/** Calls a service, and says so in a toast if it fails. */
export async function run<Args extends unknown[], Result>(
  service: Service<Args, Result>,
  ...args: Args
): Promise<Outcome<Result>> {
  const outcome = await attempt(service, ...args);
  if (!outcome.ok) showToast({ message: outcome.message, isError: true });
  return outcome;
}
