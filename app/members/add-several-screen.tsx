import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { TextField } from '@/components/ui/fields/text-field';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Stack } from '@/components/ui/layout/stack';
import { Screen } from '@/components/ui/screens/screen';
import { useMembers } from '@/hooks/use-members';
import {
  addSeveralMembers,
  readNameList,
  undoAddSeveral,
} from '@/services/members/add-several.service';
import { useDraftText } from '@/store/drafts';
import { attempt, run } from '@/store/run-service';
import { showToast } from '@/store/toasts';
import type { ScreenProps } from '@/types/navigation';

function Names({ title, names }: { title: string; names: string[] }): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionTitle title={title} />
      <Card>
        <AppText>{names.join(' · ')}</AppText>
      </Card>
    </Stack>
  );
}

export function AddSeveralScreen({ navigation }: ScreenProps<'AddSeveral'>): ReactElement {
  const { t } = useTranslation();
  const everyone = useMembers().data ?? [];
  const [text, setText] = useDraftText('members:several');
  const [problem, setProblem] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const { added, alreadyHere } = readNameList(
    text,
    everyone.map(({ name }) => name),
  );

  async function add(): Promise<void> {
    setIsAdding(true);
    const outcome = await attempt(addSeveralMembers, text);
    setIsAdding(false);
    if (!outcome.ok) return setProblem(outcome.message);
    setText('');
    navigation.goBack();
    showToast({
      message: t('memberList.several.done', { count: outcome.value.length }),
      action: { label: t('common.undo'), onPress: () => void run(undoAddSeveral, outcome.value) },
    });
  }

  return (
    <Screen
      title={t('memberList.several.title')}
      actions={
        <Button
          small
          label={t('common.add')}
          busy={isAdding}
          disabled={added.length === 0}
          onPress={add}
        />
      }
    >
      <Card>
        <TextField
          label={t('memberList.several.names')}
          hint={t('memberList.several.hint')}
          error={problem}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setProblem(undefined);
          }}
          multiline
          lines={6}
          maxLines={10}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Card>
      <Names
        title={t('memberList.several.alreadyHere', { count: alreadyHere.length })}
        names={alreadyHere}
      />
      <Names title={t('memberList.several.toAdd', { count: added.length })} names={added} />
    </Screen>
  );
}
