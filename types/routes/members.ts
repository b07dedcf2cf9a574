export type MembersRoutes = {
  MemberProfile: { memberId: string };
  MemberEditor: { memberId?: string; isCustomFront?: boolean } | undefined;
  AddSeveral: undefined;
  Fields: undefined;
  SystemProfile: undefined;
  SystemEditor: undefined;
  Overlaps: { memberId?: string } | undefined;
  Groups: undefined;
  DoubledGroups: undefined;
  Group: { groupId: string };
  GroupEditor: { groupId?: string; parentId?: string } | undefined;
};
