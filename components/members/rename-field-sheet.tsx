import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { TextField } from '@/components/ui/fields/text-field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { renameField } from '@/services/members/field.service';
import { attempt } from '@/store/run-service';

type Props = { fieldKey: string; systemKeys: string[] };

export function RenameFieldSheet({ fieldKey, systemKeys }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const [name, setName] = useState(fieldKey);
  const [problem, setProblem] = useState<string>();
  const combines = name.trim() !== fieldKey && systemKeys.includes(name.trim());

  async function save(): Promise<void> {
    const outcome = await attempt(renameField, fieldKey, name);
    if (outcome.ok) close();
    else setProblem(outcome.message);
  }

  return (
    <Sheet
      title={t('profileFields.rename')}
      footer={
        <Button label={t(combines ? 'members.merge.confirm' : 'common.save')} onPress={save} />
      }
    >
      <TextField
        label={t('members.field.name')}
        hint={combines ? t('profileFields.combines') : undefined}
        error={problem}
        value={name}
        onChangeText={(text) => {
          setName(text);
          setProblem(undefined);
        }}
      />
    </Sheet>
  );
}
