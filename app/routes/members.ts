import type { ScreensOf } from '@/types/navigation';
import type { MembersRoutes } from '@/types/routes/members';

import { DoubledGroupsScreen } from '../groups/doubled-groups-screen';
import { GroupEditorScreen } from '../groups/group-editor-screen';
import { GroupScreen } from '../groups/group-screen';
import { GroupsScreen } from '../groups/groups-screen';
import { AddSeveralScreen } from '../members/add-several-screen';
import { FieldsScreen } from '../members/fields-screen';
import { MemberEditorScreen } from '../members/member-editor-screen';
import { MemberProfileScreen } from '../members/member-profile-screen';
import { OverlapsScreen } from '../members/overlaps-screen';
import { SystemEditorScreen } from '../members/system-editor-screen';
import { SystemProfileScreen } from '../members/system-profile-screen';

export const MEMBERS_SCREENS: ScreensOf<MembersRoutes> = {
  MemberProfile: () => MemberProfileScreen,
  MemberEditor: () => MemberEditorScreen,
  AddSeveral: () => AddSeveralScreen,
  Fields: () => FieldsScreen,
  SystemProfile: () => SystemProfileScreen,
  SystemEditor: () => SystemEditorScreen,
  Overlaps: () => OverlapsScreen,
  DoubledGroups: () => DoubledGroupsScreen,
  Groups: () => GroupsScreen,
  Group: () => GroupScreen,
  GroupEditor: () => GroupEditorScreen,
};
