import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { lightFormat } from 'date-fns/lightFormat';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Chip } from '@/components/ui/controls/chip';
import { Notice } from '@/components/ui/display/notice';
import { DateTimeField } from '@/components/ui/fields/date-time-field';
import { Field } from '@/components/ui/fields/field';
import { Stack } from '@/components/ui/layout/stack';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { askPermission } from '@/hooks/use-permission';
import { deleteReminder, saveReminder } from '@/services/care/reminder.service';
import { attempt, run } from '@/store/run-service';
import { showToast } from '@/store/toasts';
import type { Reminder } from '@/types/model';
import { reminderSchema, sampleInstant, EVERY_WEEKDAY } from '@/utils/reminder-times';

import { useWeekdayNames } from './use-weekday-names';

const NEW_REMINDER = { time: '09:00', weekdays: EVERY_WEEKDAY };

/** Edits a reminder, or without one makes a new one. */
export function ReminderSheet({ reminder }: { reminder?: Reminder }): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const nameOf = useWeekdayNames();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(reminderSchema),
    defaultValues: reminder ?? NEW_REMINDER,
  });
  const time = useController({ control, name: 'time' }).field;
  const days = useController({ control, name: 'weekdays' }).field;
  const { errors, isSubmitting } = formState;

  const toggleDay = (day: number): void =>
    days.onChange(EVERY_WEEKDAY.filter((other) => days.value.includes(other) !== (other === day)));

  const save = handleSubmit(async (times) => {
    const enabled = reminder?.enabled ?? true;
    const outcome = await attempt(saveReminder, { ...times, id: reminder?.id, enabled });
    if (!outcome.ok) return setError('root', { message: outcome.message });
    close();
    if (enabled) await askPermission('reminders');
  });

  async function remove(stored: Reminder): Promise<void> {
    if (!(await run(deleteReminder, stored.id)).ok) return;
    close();
    const action = { label: t('common.undo'), onPress: () => run(saveReminder, stored) };
    showToast({ message: t('reminders.deleted'), action });
  }

  return (
    <Sheet
      title={t(reminder ? 'reminders.edit' : 'reminders.new')}
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={() => save()} />}
    >
      <DateTimeField
        mode="time"
        label={t('reminders.time')}
        error={errors.time?.message}
        value={sampleInstant(time.value)}
        onChange={(at) => time.onChange(lightFormat(at, 'HH:mm'))}
      />
      <Field label={t('reminders.days')} error={errors.weekdays?.message}>
        <Stack wrap gap="sm">
          {EVERY_WEEKDAY.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={nameOf(day, 'short')}
              spokenLabel={nameOf(day, 'long')}
              selected={days.value.includes(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </Stack>
      </Field>
      {errors.root?.message && <Notice isError message={errors.root.message} />}
      {reminder && (
        <Button variant="danger" label={t('reminders.delete')} onPress={() => remove(reminder)} />
      )}
    </Sheet>
  );
}
