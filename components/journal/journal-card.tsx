import type { ReactElement } from 'react';

import { Byline } from '@/components/together/byline';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { useFormat } from '@/hooks/use-format';
import { useMemberNames } from '@/hooks/use-member-names';
import type { JournalSummary } from '@/services/together/journal.service';
import { plainText } from '@/utils/markdown/plain-text';

type Props = { entry: JournalSummary; onPress: () => void };

export function JournalCard({ entry, onPress }: Props): ReactElement {
  const { memberId } = entry;
  const title = plainText(entry.title);
  const excerpt = plainText(entry.excerpt).replace(/\s+/g, ' ');
  const date = useFormat().dateTime(entry.createdAt);
  const name = useMemberNames().nameOf(memberId);
  return (
    <Touchable label={[title || excerpt, name, date].join(', ')} onPress={onPress}>
      <Card>
        <Byline memberId={memberId} detail={date} />
        <Stack gap="xs">
          {title ? (
            <AppText variant="heading" numberOfLines={3}>
              {title}
            </AppText>
          ) : null}
          {excerpt ? <AppText numberOfLines={3}>{excerpt}</AppText> : null}
        </Stack>
      </Card>
    </Touchable>
  );
}
