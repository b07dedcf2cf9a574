/**
 * `askable` is not granted, but the system would still show its question. After `denied` only
 * the phone's settings can change it. `unavailable` is a facility that this platform lacks.
 */
export type PermissionState = 'granted' | 'askable' | 'denied' | 'unavailable';

/** A facility of the phone that needs the user's leave. */
export interface Guarded {
  /** Never shows a question. */
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export const UNAVAILABLE: Guarded = {
  permissionState: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
};

export type PermissionAnswer = { status: string; canAskAgain: boolean };

/**
 * From the answer that Expo's modules share. Android says "denied" also when it would ask again:
 * after "Only this time" has run out, and for notifications before it has ever asked.
 */
export function toPermissionState({ status, canAskAgain }: PermissionAnswer): PermissionState {
  if (status === 'granted') return 'granted';
  return status === 'undetermined' || canAskAgain ? 'askable' : 'denied';
}
