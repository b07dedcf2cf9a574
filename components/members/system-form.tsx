import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditorFrame } from '@/components/together/editor-frame';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { MAX_LENGTH } from '@/constants/limits';
import { changedFields, useDraftForm } from '@/hooks/use-draft-form';
import { saveSystemProfile } from '@/services/members/system-profile.service';
import { run } from '@/store/run-service';
import type { SystemProfile } from '@/types/model';
import { limitedText } from '@/utils/form-rules';

import { PhotoField } from './photo-field';
import { systemFace } from './system-row';

export function SystemForm({ profile }: { profile: SystemProfile }): ReactElement {
  const { t } = useTranslation();
  const [stored] = useState({
    name: profile.name ?? '',
    description: profile.description ?? '',
    photoUri: profile.photoUri,
  });
  const draft = useDraftForm({
    draftKey: 'system:profile',
    schema: z.object({
      name: limitedText(MAX_LENGTH.name, stored.name),
      description: z.string(),
      photoUri: z.string().nullable(),
    }),
    stored,
    fields: {
      name: { kind: 'line', label: t('members.field.name') },
      description: { kind: 'text', label: t('members.field.description') },
      photoUri: { kind: 'choice', label: t('members.field.photo') },
    },
  });
  const { control, setValue } = draft.form;
  const [name, photoUri] = useWatch({ control, name: ['name', 'photoUri'] });

  return (
    <EditorFrame
      title={t('systemProfile.title')}
      draft={draft}
      save={(values) => run(saveSystemProfile, changedFields(values, stored) ?? {})}
    >
      <PhotoField
        face={systemFace({ name, photoUri })}
        onChange={(path) => setValue('photoUri', path)}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('members.field.name')}
        max={MAX_LENGTH.name}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('members.field.description')}
        multiline
      />
    </EditorFrame>
  );
}
