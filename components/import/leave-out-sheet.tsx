import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useFormat } from '@/hooks/use-format';
import { usePreviewStep } from '@/hooks/use-import-flow';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { RECORD_TYPES } from '@/services/import/findings';
import type { ImportFlow } from '@/store/import-flow';
import { compareText } from '@/utils/text';

const LISTS = { members: 'leftOutMembers', groups: 'leftOutGroups' } as const;
type Named = { index: number; name: string; detail: string | null };

export function LeaveOutSheet({ flow }: { flow: ImportFlow }): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormat();
  const open = useOpenOverlay();
  const step = usePreviewStep(flow);
  if (!step) return null;
  const { members, groups, counts } = step.plan.preview;
  const { choices } = step;
  const types = RECORD_TYPES.filter(
    (type) => Object.values(counts[type]).some(Boolean) || choices.leftOutTypes.includes(type),
  );

  function listRow(list: keyof typeof LISTS, named: Named[]): ReactElement {
    const title = t(`importChoices.leaveOut.${list}`);
    const leftOut = choices[LISTS[list]];
    const pick = (): void =>
      open(
        <PickerSheet
          multiple
          title={title}
          options={named
            .map(({ index, name, detail }) => ({ value: String(index), label: name, detail }))
            .sort((a, b) => compareText(a.label, b.label))}
          values={leftOut.map(String)}
          onChange={(values) => flow.choose({ [LISTS[list]]: values.map(Number) })}
        />,
      );
    return (
      <Row
        label={title}
        detail={t(`importChoices.leaveOut.${list}Detail`)}
        value={leftOut.length > 0 ? number(leftOut.length) : undefined}
        onPress={pick}
      />
    );
  }

  const sizeOf = (size: number): string =>
    t('common.labelAndValue', { label: t('importing.types.members'), value: number(size) });

  return (
    <Sheet title={t('importChoices.leaveOut.title')}>
      {members.length > 0 && (
        <Section>
          {listRow(
            'members',
            members.map((member) => ({ ...member, detail: member.pronouns })),
          )}
          {groups.length > 0 &&
            listRow(
              'groups',
              groups.map((group) => ({ ...group, detail: sizeOf(group.members) })),
            )}
        </Section>
      )}
      <Section title={t('importChoices.leaveOut.types')}>
        {types.map((type) => {
          const others = choices.leftOutTypes.filter((other) => other !== type);
          const isLeftOut = others.length < choices.leftOutTypes.length;
          return (
            <ChoiceRow
              key={type}
              multiple
              label={t(`importing.types.${type}`)}
              selected={isLeftOut}
              onPress={() => flow.choose({ leftOutTypes: isLeftOut ? others : [...others, type] })}
            />
          );
        })}
      </Section>
    </Sheet>
  );
}
