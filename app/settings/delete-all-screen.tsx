import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/components/backups/export-row';
import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { TextField } from '@/components/ui/fields/text-field';
import { Card } from '@/components/ui/layout/card';
import { Section } from '@/components/ui/layout/section';
import { Screen } from '@/components/ui/screens/screen';
import { i18n } from '@/locales/i18n';
import { deleteAllData } from '@/services/backups/wipe.service';
import { run } from '@/store/run-service';
import { showToast } from '@/store/toasts';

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
