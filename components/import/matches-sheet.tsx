import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Stack } from '@/components/ui/stack';
import { SPACE } from '@/constants/theme';
import type { ImportFlow } from '@/hooks/import-flow';
import { useImportStep } from '@/hooks/use-import-flow';
import { useLayout } from '@/hooks/use-layout';
import type { MemberOutcome } from '@/services/import/preview';
import { compareText, searchMatcher } from '@/utils/text';

import { MatchRow } from './match-row';

const ANCHORED_TO_TOP = { disabled: true };

type Props = {
  flow: ImportFlow;
  title: string;
  /** Who is listed. That stays as it was at opening, so that no row moves under a finger. */
  members: MemberOutcome[];
};

export function MatchesSheet({ flow, title, members }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { bottomClearance } = useLayout();
  const [search, setSearch] = useState('');
  const [byName] = useState(() => [...members].sort((a, b) => compareText(a.name, b.name)));
  const step = useImportStep(flow);
  if (step.name !== 'preview') return null;

  const matches = searchMatcher(search);
  return (
    <Sheet tall title={title}>
      <Stack style={styles.search}>
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      </Stack>
      <FlashList
        data={byName.filter(({ name, pronouns }) => matches(name, pronouns))}
        extraData={step}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item }) => (
          <MatchRow
            flow={flow}
            member={step.plan.preview.members[item.index] ?? item}
            chosen={step.choices.memberTargets[item.index]}
          />
        )}
        ListEmptyComponent={
          <AppText tone="muted" centered style={styles.nothing}>
            {t('common.noMatches')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={ANCHORED_TO_TOP}
        contentContainerStyle={{ paddingBottom: bottomClearance }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg },
  nothing: { padding: SPACE.xl },
});
