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
import { listFields } from '@/services/members/field.service';
import { getMemberProfile } from '@/services/members/member.service';
import type { ScreenProps } from '@/types/navigation';

type Props = { title: string; start: MemberFormStart; systemKeys: string[] };

function Editor({ title, start, systemKeys }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useMemberForm(start, systemKeys);
  const save = async (): Promise<void> => {
    if (await draft.save()) navigation.goBack();
  };
  return (
    <Screen title={title} actions={<Button small label={t('common.save')} onPress={save} />}>
      <DraftNotice draft={draft} />
      <MemberForm form={draft.form} systemKeys={systemKeys} />
    </Screen>
  );
}

export function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>): ReactElement {
  const { t } = useTranslation();
  const { memberId = '', isCustomFront = false } = route.params ?? {};
  const profile = useData(getMemberProfile, memberId);
  const fields = useData(listFields);
  const everyone = useMembers().data;
  const title = t(memberId ? 'members.editProfile' : 'members.newProfile');
  const start = memberId
    ? profile.data
    : everyone && { color: paletteColor(everyone.length), isCustomFront };

  if (start && fields.data) {
    return <Editor title={title} start={start} systemKeys={fields.data.map(({ key }) => key)} />;
  }
  return (
    <Screen title={title}>
      <Loaded query={{ ...profile, error: profile.error ?? fields.error }}>
        {() => memberId !== '' && !profile.data && <Notice message={t('common.errors.notFound')} />}
      </Loaded>
    </Screen>
  );
}
