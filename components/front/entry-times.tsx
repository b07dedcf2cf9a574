import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { DateTimeField } from '@/components/ui/fields/date-time-field';
import { Field } from '@/components/ui/fields/field';
import { Stack } from '@/components/ui/layout/stack';
import type { EntryTimes as Times } from '@/types/front';
import type { Instant } from '@/types/model';

type Props = {
  /** The end follows the start until it is set by hand, as for a new event in a calendar. */
  endFollowsStart?: boolean;
  /** For an entry that is stored as open. */
  onEndNow?: () => void;
};

export function EntryTimes({ endFollowsStart, onEndNow }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<Times>();
  const start = useController({ control: form.control, name: 'startAt' });
  const end = useController({ control: form.control, name: 'endAt' });
  const endAt = end.field.value;

  function setStart(startAt: Instant): void {
    if (endFollowsStart && endAt !== null && !end.fieldState.isTouched) {
      end.field.onChange(Math.min(endAt + startAt - start.field.value, Date.now()));
    }
    form.clearErrors('endAt');
    start.field.onChange(startAt);
  }

  function setEnd(at: Instant | null): void {
    form.clearErrors('startAt');
    end.field.onChange(at);
    end.field.onBlur();
  }

  return (
    <>
      <DateTimeField
        label={t('front.entry.start')}
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={setStart}
      />
      {endAt === null ? (
        <Field label={t('front.entry.stillFronting')}>
          <Stack wrap gap="sm">
            {onEndNow && (
              <Button
                grow
                small
                variant="secondary"
                icon="stop-circle-outline"
                label={t('front.entry.endNow')}
                onPress={onEndNow}
              />
            )}
            <Button
              grow
              small
              variant="secondary"
              icon="time-outline"
              label={t(onEndNow ? 'front.entry.endEarlier' : 'front.entry.setEnd')}
              onPress={() => setEnd(Date.now())}
            />
          </Stack>
        </Field>
      ) : (
        <Stack gap="none">
          <DateTimeField
            label={t('front.entry.end')}
            value={endAt}
            error={end.fieldState.error?.message}
            onChange={setEnd}
          />
          <Stack wrap>
            <Button
              small
              variant="quiet"
              icon="infinite-outline"
              label={t('front.entry.stillFronting')}
              onPress={() => setEnd(null)}
            />
          </Stack>
        </Stack>
      )}
    </>
  );
}
