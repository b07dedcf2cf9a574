import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { useAlert } from '@/hooks/use-alert';
import { composeText, startCall } from '@/services/device/dialer';
import { useCrisis } from '@/store/crisis';
import type { CrisisLine } from '@/types/crisis';
import { textBody } from '@/utils/crisis-contact';

type Props = {
  line: Pick<CrisisLine, 'name' | 'phone' | 'textNumber' | 'textKeyword'>;
  callVariant?: ButtonVariant;
};

/** Call and Text. What cannot be opened says so, and shows the number large. */
export function ContactButtons({ line, callVariant }: Props): ReactElement {
  const { t } = useTranslation();
  const message = useCrisis((crisis) => crisis.message);
  const [failed, setFailed] = useState<'couldNotCall' | 'couldNotText' | null>(null);
  const { name, phone, textNumber } = line;
  const failure = failed && t(`crisis.${failed}`);
  useAlert(failure);

  const call = async (number: string): Promise<void> =>
    setFailed((await startCall(number)) ? null : 'couldNotCall');
  const text = async (number: string): Promise<void> =>
    setFailed((await composeText(number, textBody(line, message))) ? null : 'couldNotText');

  return (
    <>
      <Stack wrap gap="sm">
        {phone ? (
          <Button
            grow
            variant={callVariant}
            icon="call-outline"
            label={t('crisis.call')}
            spokenLabel={t('crisis.callLine', { name })}
            onPress={() => call(phone)}
          />
        ) : null}
        {textNumber ? (
          <Button
            grow
            icon="chatbubble-outline"
            label={t('crisis.text')}
            spokenLabel={t('crisis.textLine', { name })}
            onPress={() => text(textNumber)}
          />
        ) : null}
      </Stack>
      {failed && (
        <Stack role="alert" gap="xs">
          <AppText tone="danger">{failure}</AppText>
          <AppText variant="display" selectable>
            {failed === 'couldNotCall' ? phone : textNumber}
          </AppText>
        </Stack>
      )}
    </>
  );
}
