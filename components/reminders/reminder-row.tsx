import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { askPermission } from '@/hooks/use-permission';
import { saveReminder } from '@/services/care/reminder.service';
import { run } from '@/store/run-service';
import type { Reminder } from '@/types/model';
import { repeatsOf, sampleInstant } from '@/utils/reminder-times';

import { useWeekdayNames } from './use-weekday-names';

type Props = { reminder: Reminder; onEdit: () => void };

export function ReminderRow({ reminder, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useWeekdayNames();
  const time = useFormat().time(sampleInstant(reminder.time));
  const days = repeatsOf(reminder).map((repeat) =>
    repeat === 'daily' ? t('reminders.everyDay') : nameOf(repeat, 'short'),
  );

  async function turn(enabled: boolean): Promise<void> {
    const { ok } = await run(saveReminder, { ...reminder, enabled });
    if (ok && enabled) await askPermission('reminders');
  }

  return (
    <Stack row gap="none" style={styles.row}>
      <Stack grow>
        <ToggleRow label={time} detail={days.join(', ')} value={reminder.enabled} onChange={turn} />
      </Stack>
      <IconButton
        variant="plain"
        icon="create-outline"
        label={t('reminders.editAt', { time })}
        onPress={onEdit}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACE.sm },
});
