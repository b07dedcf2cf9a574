import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditorFrame } from '@/components/together/editor-frame';
import { FormColorField } from '@/components/ui/fields/form-color-field';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { MAX_LENGTH } from '@/constants/limits';
import { PALETTE } from '@/constants/palette';
import { useData } from '@/hooks/use-data';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { groupColor, listGroups, saveGroup } from '@/services/members/group.service';
import { run } from '@/store/run-service';
import { requiredText, withRule } from '@/utils/form-rules';
import { pathLabel, type PlacedGroup } from '@/utils/group-tree';

import { GroupPicker } from './group-picker';

type Props = { group: PlacedGroup | null; parentId?: string };

export function GroupForm({ group, parentId }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { data: tree } = useData(listGroups);
  const draft = useDraftForm({
    draftKey: group ? `group:${group.id}` : `new-group:${parentId ?? 'top'}`,
    schema: z.object({
      name: requiredText(MAX_LENGTH.name, group?.name),
      description: z.string(),
      color: withRule(z.string(), groupColor),
      parentId: z.string().nullable(),
    }),
    stored: {
      name: group?.name ?? '',
      description: group?.description ?? '',
      color: group ? (group.color ?? '') : PALETTE.violet,
      parentId: group?.parentId ?? parentId ?? null,
    },
  });
  const { control } = draft.form;
  const parentField = useController({ control, name: 'parentId' }).field;
  const parent = tree?.find(({ id }) => id === parentField.value);

  return (
    <EditorFrame
      title={t(group ? 'groups.edit' : 'groups.new')}
      draft={draft}
      save={(values) => run(saveGroup, group?.id ?? null, values)}
    >
      <FormTextField control={control} name="name" label={t('groups.name')} max={MAX_LENGTH.name} />
      <SelectField
        label={t('groups.parent')}
        value={parent ? pathLabel(parent.path) : t('groups.topLevel')}
        onPress={() =>
          open(
            <GroupPicker
              title={t('groups.parent')}
              noneLabel={t('groups.topLevel')}
              withoutBranch={group?.id}
              value={parentField.value}
              onPick={parentField.onChange}
            />,
          )
        }
      />
      <FormTextField
        control={control}
        name="description"
        label={t('groups.description')}
        multiline
        lines={2}
      />
      <FormColorField control={control} name="color" />
    </EditorFrame>
  );
}
