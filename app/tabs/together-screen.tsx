import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { UnreadNotesCard } from '@/components/notes/unread-notes-card';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Row } from '@/components/ui/controls/row';
import { IconTile } from '@/components/ui/display/icon-tile';
import { Section } from '@/components/ui/layout/section';
import { Screen } from '@/components/ui/screens/screen';

const PLACES = [
  { route: 'Notes', topic: 'notes', icon: 'mail-outline' },
  { route: 'Channels', topic: 'chat', icon: 'chatbubbles-outline' },
  { route: 'Journal', topic: 'journal', icon: 'book-outline' },
  { route: 'Polls', topic: 'polls', icon: 'podium-outline' },
] as const;

export function TogetherScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen
      eyebrow={t('common.appName')}
      title={t('navigation.together')}
      actions={
        <IconButton icon="search" label={t('common.search')} onPress={() => navigate('Search')} />
      }
    >
      <Section>
        {PLACES.map(({ route, topic, icon }) => (
          <Row
            key={route}
            leading={<IconTile name={icon} size={44} />}
            label={t(`${topic}.title`)}
            detail={t(`${topic}.summary`)}
            onPress={() => navigate(route)}
          />
        ))}
      </Section>
      <Section>
        <Row
          leading={<IconTile name="footsteps-outline" size={44} />}
          label={t('catchUp.title')}
          detail={t('catchUp.summary')}
          onPress={() => navigate('CatchUp')}
        />
      </Section>
      <UnreadNotesCard />
    </Screen>
  );
}
