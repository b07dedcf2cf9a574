import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupPicker } from '@/components/groups/group-picker';
import { SelectField } from '@/components/ui/fields/select-field';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { listGroups } from '@/services/members/group.service';

type Props = { value: string[]; onChange: (groupIds: string[]) => void };

export function GroupsField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const label = t('members.groups');
  const chosen = useData(listGroups).data?.filter(({ id }) => value.includes(id)) ?? [];
  return (
    <SelectField
      label={label}
      value={chosen.map(({ name }) => name).join(', ') || t('members.field.noGroups')}
      onPress={() =>
        open(<GroupPicker multiple title={label} values={value} onChange={onChange} />)
      }
    />
  );
}
