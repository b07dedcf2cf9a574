import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MemberForm } from '@/components/members/member-form';
import { Button } from '@/components/ui/controls/button';
import { DraftNotice } from '@/components/ui/display/draft-notice';
import { Notice } from '@/components/ui/display/notice';
import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { paletteColor } from '@/constants/palette';
import { useData } from '@/hooks/use-data';
import { type MemberFormStart, useMemberForm } from '@/hooks/use-member-form';
import { useMembers } from '@/hooks/use-members';
import { getMemberProfile } from '@/services/members/member.service';
import type { ScreenProps } from '@/types/navigation';

function Editor({ title, start }: { title: string; start: MemberFormStart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useMemberForm(start);
  const save = async (): Promise<void> => {
    if (await draft.save()) navigation.goBack();
  };
  return (
    <Screen title={title} actions={<Button small label={t('common.save')} onPress={save} />}>
      <DraftNotice draft={draft} />
      <MemberForm form={draft.form} />
    </Screen>
  );
}

export function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>): ReactElement {
  const { t } = useTranslation();
  const { memberId = '', isCustomFront = false } = route.params ?? {};
  const profile = useData(getMemberProfile, memberId);
  const everyone = useMembers().data;
  const title = t(memberId ? 'members.editProfile' : 'members.newProfile');
  const start = memberId
    ? profile.data
    : everyone && { color: paletteColor(everyone.length), isCustomFront };

  if (start) return <Editor title={title} start={start} />;
  return (
    <Screen title={title}>
      <Loaded query={profile}>
        {() => memberId !== '' && <Notice message={t('common.errors.notFound')} />}
      </Loaded>
    </Screen>
  );
}
