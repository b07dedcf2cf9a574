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

/** From the answer that Expo's modules share. */
export function toPermissionState({ status }: { status: string }): PermissionState {
  if (status === 'granted') return 'granted';
  return status === 'undetermined' ? 'askable' : 'denied';
}
