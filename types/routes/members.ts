export type MembersRoutes = {
  MemberProfile: { memberId: string };
  MemberEditor: { memberId?: string; isCustomFront?: boolean } | undefined;
  Groups: undefined;
  Group: { groupId: string };
  GroupEditor: { groupId?: string; parentId?: string } | undefined;
};
