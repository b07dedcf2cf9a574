import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RenameFieldSheet } from '@/components/members/rename-field-sheet';
import { IconButton } from '@/components/ui/controls/icon-button';
import { RowCard } from '@/components/ui/controls/row-card';
import { AppText } from '@/components/ui/display/app-text';
import { EmptyState } from '@/components/ui/display/empty-state';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { listFields, moveField } from '@/services/members/field.service';
import { run } from '@/store/run-service';

export function FieldsScreen(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const query = useData(listFields);
  const keys = query.data?.map(({ key }) => key) ?? [];
  return (
    <ScreenFrame title={t('members.field.customFields')}>
      <List
        query={query}
        data={query.data}
        keyExtractor={({ key }) => key}
        header={keys.length > 0 && <AppText size={14}>{t('profileFields.lead')}</AppText>}
        empty={<EmptyState icon="list-outline" message={t('profileFields.empty')} />}
        renderItem={({ item: { key, count }, index }) => (
          <RowCard
            label={key}
            detail={t('profileFields.used', { count })}
            icon="create-outline"
            onPress={() => open(<RenameFieldSheet fieldKey={key} systemKeys={keys} />)}
          >
            <IconButton
              variant="plain"
              icon="arrow-up"
              label={t('profileFields.up', { name: key })}
              disabled={index === 0}
              onPress={() => run(moveField, key, index - 1)}
            />
            <IconButton
              variant="plain"
              icon="arrow-down"
              label={t('profileFields.down', { name: key })}
              disabled={index === keys.length - 1}
              onPress={() => run(moveField, key, index + 1)}
            />
          </RowCard>
        )}
      />
    </ScreenFrame>
  );
}
