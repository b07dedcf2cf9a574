import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/ui/display/app-text';
import { ColorDot } from '@/components/ui/display/color-dot';
import { Stack } from '@/components/ui/layout/stack';
import { useFormat } from '@/hooks/use-format';
import { describeFieldDate } from '@/utils/field-dates';

import { Markdown } from './markdown';
import { Mention, useMembersByName } from './mentions';

/** A custom field has no type, so its value says whether it is a date, a colour, members or writing. */
export function FieldValue({ field }: { field: { key: string; value: string } }): ReactElement {
  const date = describeFieldDate(field, useFormat());
  const members = useMembersByName();
  const names = field.value.split(', ');
  if (date) return <AppText>{date}</AppText>;
  if (names.every((name) => members.has(name.toLowerCase()))) {
    return (
      <AppText>
        {names.map((name, index) => (
          <Fragment key={index}>
            {index > 0 && ', '}
            <Mention name={name}>{name}</Mention>
          </Fragment>
        ))}
      </AppText>
    );
  }
  if (!/^#[0-9a-f]{6}$/i.test(field.value)) return <Markdown text={field.value} />;
  return (
    <Stack row gap="sm">
      <ColorDot color={field.value} size={20} />
      <AppText>{field.value}</AppText>
    </Stack>
  );
}
