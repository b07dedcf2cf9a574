import type { ScreensOf } from '@/types/navigation';
import type { TogetherRoutes } from '@/types/routes/together';

import { CatchUpScreen } from '../catch-up/catch-up-screen';
import { ChannelScreen } from '../chat/channel-screen';
import { ChannelsScreen } from '../chat/channels-screen';
import { JournalEditorScreen } from '../journal/journal-editor-screen';
import { JournalEntryScreen } from '../journal/journal-entry-screen';
import { JournalScreen } from '../journal/journal-screen';
import { NoteEditorScreen } from '../notes/note-editor-screen';
import { NotesScreen } from '../notes/notes-screen';
import { PollEditorScreen } from '../polls/poll-editor-screen';
import { PollScreen } from '../polls/poll-screen';
import { PollsScreen } from '../polls/polls-screen';
import { SearchScreen } from '../search/search-screen';

export const TOGETHER_SCREENS: ScreensOf<TogetherRoutes> = {
  Notes: () => NotesScreen,
  NoteEditor: () => NoteEditorScreen,
  Channels: () => ChannelsScreen,
  Channel: () => ChannelScreen,
  Journal: () => JournalScreen,
  JournalEntry: () => JournalEntryScreen,
  JournalEditor: () => JournalEditorScreen,
  Polls: () => PollsScreen,
  Poll: () => PollScreen,
  PollEditor: () => PollEditorScreen,
  Search: () => SearchScreen,
  CatchUp: () => CatchUpScreen,
};
