import { useFormat } from '@/hooks/use-format';
import { sampleInstant } from '@/utils/reminder-times';

/** Names a weekday, where 1 is Monday. */
export function useWeekdayNames(): (weekday: number, length: 'short' | 'long') => string {
  const format = useFormat();
  return (day, weekday) => format.parts(sampleInstant('12:00', day), { weekday });
}
