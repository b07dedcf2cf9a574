import { t } from './walker';

export async function together({ tab, screen, overlay }) {
  await tab('together');
  await screen('notes', t('notes.title'), async () => {
    await screen('note-editor', t('notes.new'));
    await overlay('delete-note', t('notes.delete'));
  });
  await screen('channels', t('chat.title'), async () => {
    await overlay('new-channel', t('chat.newChannel'));
    await screen('chat', 'General', () => overlay('edit-message', 'Mika'));
  });
  await screen('journal', t('journal.title'), () =>
    screen('journal-entry', 'A good day', () => screen('journal-editor', t('journal.edit'))),
  );
  await screen('polls', t('polls.title'), async () => {
    await screen('poll-editor', t('polls.new'));
    await screen('poll', 'What shall we cook');
  });
}
