import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { MemberPicker } from '@/components/members/member-picker';
import { Chip } from '@/components/ui/controls/chip';
import { Field } from '@/components/ui/fields/field';
import { SelectField } from '@/components/ui/fields/select-field';
import { Stack } from '@/components/ui/layout/stack';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { useData } from '@/hooks/use-data';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { listRecentFronterIds } from '@/services/front/front.service';
import type { Fronter } from '@/types/front';

import { offeredFronters, withChosen, withPrimary } from './fronter-choices';
import { useFronters } from './use-fronters';

type Props = {
  value: Fronter[];
  onChange: (fronters: Fronter[]) => void;
  /** For a front that has ended. */
  allowsArchived?: boolean;
  error?: string;
};

/** Picks any number of fronters, and which of them is primary. */
export function FrontersField({ value, onChange, allowsArchived, error }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { data: members = [] } = useMembers();
  const { data: recentIds } = useData(listRecentFronterIds);
  const { find, notSure, namesOf } = useFronters();
  const chosenIds = value.map(({ memberId }) => memberId);
  const [firstIds] = useState(chosenIds);
  // Whoever was ticked stays on show when unticked, so that no chip moves under a finger.
  const [seenIds, setSeenIds] = useState(chosenIds);
  if (chosenIds.some((id) => !seenIds.includes(id))) {
    setSeenIds([...new Set([...seenIds, ...chosenIds])]);
  }

  const offered = recentIds ? [...offeredFronters(members, recentIds), notSure] : [];
  const shownIds = new Set([...firstIds, ...offered.map(({ id }) => id), ...seenIds]);
  const isPickable = ({ archived }: { archived: boolean }): boolean => allowsArchived || !archived;
  const primaryIds = value.filter(({ isPrimary }) => isPrimary).map(({ memberId }) => memberId);
  const choose = (memberIds: string[]): void => onChange(withChosen(value, memberIds));
  const toggle = (id: string): void =>
    choose(chosenIds.includes(id) ? chosenIds.filter((one) => one !== id) : [...chosenIds, id]);

  const search = (): void =>
    open(
      <MemberPicker
        multiple
        title={t('front.entry.who')}
        include={isPickable}
        values={chosenIds}
        onChange={choose}
      />,
    );
  const pickPrimary = (): void =>
    open(
      <PickerSheet<string | null>
        title={t('front.role.primary')}
        options={[
          ...chosenIds.map((id) => ({
            value: id,
            label: namesOf([id]),
            leading: <MemberAvatar member={find(id)} size={36} />,
          })),
          { value: null, label: t('several.noPrimary') },
        ]}
        value={primaryIds[0] ?? null}
        onPick={(id) => onChange(withPrimary(value, id))}
      />,
    );

  return (
    <>
      <Field label={t('front.entry.who')} error={error}>
        <Stack wrap gap="xs">
          {[...shownIds]
            .flatMap((id) => find(id) ?? [])
            .map((member) => (
              <Chip
                key={member.id}
                role="checkbox"
                label={member.label}
                leading={<MemberAvatar member={member} size={24} />}
                selected={chosenIds.includes(member.id)}
                onPress={() => toggle(member.id)}
              />
            ))}
          {members.some((member) => isPickable(member) && !shownIds.has(member.id)) && (
            <Chip icon="search" label={t('several.find')} onPress={search} />
          )}
        </Stack>
      </Field>
      <SelectField
        label={t('front.role.primary')}
        value={
          namesOf(primaryIds) || t(value.length > 0 ? 'several.noPrimary' : 'several.firstChosen')
        }
        onPress={value.length > 0 ? pickPrimary : search}
      />
    </>
  );
}
