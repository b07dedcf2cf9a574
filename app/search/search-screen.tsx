import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AllResults } from '@/components/search/all-results';
import { KindResults } from '@/components/search/kind-results';
import { EmptyState } from '@/components/ui/display/empty-state';
import { SearchField } from '@/components/ui/fields/search-field';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { SPACE } from '@/constants/theme';
import type { ScreenProps } from '@/types/navigation';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(route.params?.text ?? '');
  const [kind, setKind] = useState(route.params?.kind);
  // No wait for typing to pause: each key stops the search before it.
  const text = useDeferredValue(typed).trim();

  function renderResults(): ReactElement {
    if (!text)
      return (
        <ScrollContent>
          <EmptyState icon="search-outline" message={t('search.hint')} />
        </ScrollContent>
      );
    if (kind)
      return <KindResults text={text} kind={kind} onEverywhere={() => setKind(undefined)} />;
    return <AllResults text={text} onKind={setKind} />;
  }

  return (
    <ScreenFrame title={t('common.search')}>
      <View style={styles.field}>
        <SearchField
          autoFocus={!route.params?.text}
          label={t('search.field')}
          value={typed}
          onChange={setTyped}
        />
      </View>
      {renderResults()}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
