import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryNotice } from '@/components/reminders/delivery-notice';
import { ReminderRow } from '@/components/reminders/reminder-row';
import { ReminderSheet } from '@/components/reminders/reminder-sheet';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Section } from '@/components/ui/layout/section';
import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { listReminders } from '@/services/care/reminder.service';
import type { Reminder } from '@/types/model';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const query = useData(listReminders);
  const edit = (reminder?: Reminder): void => open(<ReminderSheet reminder={reminder} />);

  return (
    <Screen title={t('reminders.title')}>
      <DeliveryNotice reminders={query.data ?? []} />
      <Loaded query={query}>
        {(reminders) =>
          reminders.length === 0 ? (
            <EmptyState
              icon="notifications-outline"
              message={t('reminders.empty')}
              action={{ label: t('reminders.addFirst'), onPress: () => edit() }}
            />
          ) : (
            <>
              <Section hint={t('reminders.hint')}>
                {reminders.map((reminder) => (
                  <ReminderRow
                    key={reminder.id}
                    reminder={reminder}
                    onEdit={() => edit(reminder)}
                  />
                ))}
              </Section>
              <Button icon="add" label={t('reminders.add')} onPress={() => edit()} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
