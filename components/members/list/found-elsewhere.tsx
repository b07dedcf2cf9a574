import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { AppText } from '@/components/ui/display/app-text';
import { Section } from '@/components/ui/layout/section';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import type { MemberList } from '@/hooks/use-member-list';
import { shelfOf, SHELVES } from '@/utils/member-list';

const NAMES_SHOWN = 3;
const ICONS = {
  active: 'people-outline',
  customFronts: 'moon-outline',
  archived: 'archive-outline',
} as const;

/** Under a search's results: who matches on the other shelves, and the search of everything. */
export function FoundElsewhere({ list }: { list: MemberList }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { matching, choices, choose } = list;
  const text = choices.search.trim();
  return (
    <Stack style={styles.below}>
      {matching.length === 0 && (
        <AppText tone="muted" centered>
          {t(choices.groupId ? 'memberList.noneInFilter' : 'memberList.noName')}
        </AppText>
      )}
      <Section title={t('memberList.elsewhere.title')}>
        {SHELVES.filter((shelf) => shelf !== choices.shelf).map((shelf) => {
          const names = matching.filter((one) => shelfOf(one) === shelf).map(({ name }) => name);
          const more = names.length > NAMES_SHOWN ? ', …' : '';
          return (
            names.length > 0 && (
              <Row
                key={shelf}
                icon={ICONS[shelf]}
                label={t(`members.filter.${shelf}`)}
                detail={names.slice(0, NAMES_SHOWN).join(', ') + more}
                onPress={() => choose({ shelf })}
              />
            )
          );
        })}
        <Row
          icon="search-outline"
          label={t('memberList.elsewhere.everything', { text })}
          detail={t('memberList.elsewhere.everythingDetail')}
          onPress={() => navigate('Search', { text })}
        />
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  below: { paddingTop: SPACE.lg },
});
