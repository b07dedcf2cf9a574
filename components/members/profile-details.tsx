import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldValue } from '@/components/markdown/field-value';
import { Markdown } from '@/components/markdown/markdown';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Stack } from '@/components/ui/layout/stack';
import type { Member } from '@/types/model';

/** What helps comes first: it is what someone looks for in a hard moment. */
const TEXTS = ['helps', 'description'] as const;

export function ProfileDetails({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const fields = member.customFields.filter(({ value }) => value);
  return (
    <>
      {TEXTS.map((name) =>
        member[name] ? (
          <Stack key={name} gap="sm">
            <SectionTitle title={t(`members.field.${name}`)} />
            <Card>
              <Markdown text={member[name]} />
            </Card>
          </Stack>
        ) : null,
      )}
      {fields.length > 0 && (
        <Card>
          {fields.map((field, index) => (
            <Stack key={index} gap="none">
              <AppText variant="label" tone="muted">
                {field.key}
              </AppText>
              <FieldValue field={field} />
            </Stack>
          ))}
        </Card>
      )}
    </>
  );
}
