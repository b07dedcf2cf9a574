/** Lengths in characters (code points) of text typed in the app. */
export const MAX_LENGTH = {
  name: 80,
  status: 60,
  note: 5000,
  chatMessage: 2000,
  crisisMessage: 600,
  memberWord: 24,
} as const;

export const POLL_OPTIONS = { min: 2, max: 10 } as const;
