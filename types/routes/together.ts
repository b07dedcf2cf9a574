export type TogetherRoutes = {
  Notes: { unreadFor: string } | undefined;
  NoteEditor: { noteId: string } | undefined;
  Channels: undefined;
  Channel: { channelId: string };
  Journal: undefined;
  JournalEntry: { entryId: string };
  JournalEditor: { entryId: string } | undefined;
  Polls: undefined;
  Poll: { pollId: string };
  PollEditor: { pollId: string } | undefined;
};
