import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import { TextField } from '@/components/ui/fields/text-field';

import { StepCard } from './step-card';

type Props = {
  /** The last try, if it was wrong. It comes back, since a slip is easier to mend than to retype. */
  wrongOne: string | null;
  onAnswer: (passphrase: string) => void;
};

export function PassphraseStep({ wrongOne, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const [passphrase, setPassphrase] = useState(wrongOne ?? '');
  const [isShown, setIsShown] = useState(false);
  const submit = (): void => {
    if (passphrase) onAnswer(passphrase);
  };

  return (
    <StepCard
      icon="key-outline"
      title={t('importFlow.passphrase.heading')}
      message={t('importFlow.passphrase.lead')}
    >
      <TextField
        autoFocus
        label={t('importFlow.passphrase.label')}
        hint={t('importFlow.passphrase.hint')}
        error={passphrase === wrongOne ? t('formats.causes.wrongPassphrase') : undefined}
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={submit}
        secureTextEntry={!isShown}
        autoCorrect={false}
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="go"
        trailing={
          <IconButton
            variant="plain"
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(isShown ? 'importFlow.passphrase.hide' : 'importFlow.passphrase.show')}
            onPress={() => setIsShown(!isShown)}
          />
        }
      />
      <Button label={t('importFlow.passphrase.open')} disabled={!passphrase} onPress={submit} />
    </StepCard>
  );
}
