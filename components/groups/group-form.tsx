import { type ReactElement, useState } from 'react';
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
import { changedFields, useDraftForm } from '@/hooks/use-draft-form';
import { useOpenOverlay } from '@/hooks/use-overlay';
import {
  checkSiblingNames,
  groupColor,
  listGroups,
  saveGroup,
} from '@/services/members/group.service';
import { run } from '@/store/run-service';
import { requiredText, withRule } from '@/utils/form-rules';
import { branchOf, pathLabel, type PlacedGroup } from '@/utils/group-tree';

import { GroupPicker } from './group-picker';

type Props = { group: PlacedGroup | null; parentId?: string };

type Values = Record<'name' | 'emoji' | 'description' | 'color', string> & {
  parentId: string | null;
};

function schemaFor(group: PlacedGroup | null, tree: PlacedGroup[]): z.ZodType<Values, Values> {
  const fields = z.object({
    name: requiredText(MAX_LENGTH.name, group?.name),
    emoji: z.string(),
    description: z.string(),
    color: withRule(z.string(), groupColor),
    parentId: z.string().nullable(),
  });
  const checkName = ({ name, parentId }: Values): void => {
    // A draft can name a parent that has been deleted. That shows, and is saved, as none.
    const parent = tree.find(({ id }) => id === parentId);
    checkSiblingNames({ name, parentId: parent?.id ?? null }, group, tree);
  };
  return withRule(fields, checkName, ['name']);
}

export function GroupForm({ group, parentId }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const tree = useData(listGroups).data ?? [];
  const [stored] = useState({
    name: group?.name ?? '',
    emoji: group?.emoji ?? '',
    description: group?.description ?? '',
    color: group ? (group.color ?? '') : PALETTE.violet,
    parentId: group?.parentId ?? parentId ?? null,
  });
  const draft = useDraftForm({
    draftKey: group ? `group:${group.id}` : `new-group:${parentId ?? 'top'}`,
    schema: schemaFor(group, tree),
    stored,
    fields: {
      name: { kind: 'line', label: t('groups.name') },
      emoji: { kind: 'line', label: t('members.field.emoji') },
      description: { kind: 'text', label: t('groups.description') },
      color: { kind: 'choice', label: t('common.color.label') },
      parentId: { kind: 'choice', label: t('groups.parent') },
    },
  });
  const { control } = draft.form;
  const parentField = useController({ control, name: 'parentId' }).field;
  const parent = tree.find(({ id }) => id === parentField.value);
  const ownBranch = new Set(group ? branchOf(tree, group.id).map(({ id }) => id) : []);

  return (
    <EditorFrame
      title={t(group ? 'groups.edit' : 'groups.new')}
      draft={draft}
      save={(values) =>
        run(saveGroup, group?.id ?? null, group ? (changedFields(values, stored) ?? {}) : values)
      }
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
              include={({ id }) => !ownBranch.has(id)}
              value={parent?.id ?? null}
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
      <FormTextField
        control={control}
        name="emoji"
        label={t('members.field.emoji')}
        autoCorrect={false}
      />
    </EditorFrame>
  );
}
