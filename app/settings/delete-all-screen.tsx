import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/components/backups/export-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { run } from '@/hooks/run-service';
import { showToast } from '@/hooks/toasts';
import { i18n } from '@/locales/i18n';
import { deleteAllData } from '@/services/wipe.service';

/** The same in every language. */
const CONFIRMING_WORD = 'DELETE';

/** Deleting takes the settings too, which is what returns the app to first launch. */
export function DeleteAllScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [isDeleting, setDeleting] = useState(false);

  async function deleteAll(): Promise<void> {
    setDeleting(true);
    const { ok } = await run(deleteAllData);
    setDeleting(false);
    // By now the language is the device's again, which this render's `t` does not know.
    if (ok) showToast({ message: i18n.t('backups.deleteAll.done') });
  }

  return (
    <Screen title={t('backups.deleteAll.title')}>
      <Card>
        <AppText>{t('backups.deleteAll.effect')}</AppText>
        <AppText variant="strong">{t('backups.deleteAll.noWayBack')}</AppText>
      </Card>
      <Section>
        <ExportRow />
      </Section>
      <Card>
        <TextField
          label={t('backups.deleteAll.typeWord', { word: CONFIRMING_WORD })}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('backups.deleteAll.action')}
          disabled={typed.trim() !== CONFIRMING_WORD}
          busy={isDeleting}
          onPress={deleteAll}
        />
      </Card>
    </Screen>
  );
}
