import type { ScreensOf } from '@/types/navigation';
import type { MembersRoutes } from '@/types/routes/members';

import { GroupEditorScreen } from '../groups/group-editor-screen';
import { GroupScreen } from '../groups/group-screen';
import { GroupsScreen } from '../groups/groups-screen';
import { MemberEditorScreen } from '../members/member-editor-screen';
import { MemberProfileScreen } from '../members/member-profile-screen';

export const MEMBERS_SCREENS: ScreensOf<MembersRoutes> = {
  MemberProfile: () => MemberProfileScreen,
  MemberEditor: () => MemberEditorScreen,
  Groups: () => GroupsScreen,
  Group: () => GroupScreen,
  GroupEditor: () => GroupEditorScreen,
};
