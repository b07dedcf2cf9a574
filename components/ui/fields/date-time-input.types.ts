import type { Instant } from '@/types/model';

/** Each platform has its own picker. Only the part named by `mode` counts in what it gives. */
export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  value: Instant;
  onPick: (picked: Date) => void;
};
