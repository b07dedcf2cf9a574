import { t } from './walker';

export async function together({ page, tab, screen, overlay, find, reach, tap, stop }) {
  await tab('together');
  await screen('notes', t('notes.title'), async () => {
    await screen('note-editor', t('notes.new'));
    await overlay('delete-note', t('notes.delete'));
  });
  await screen('channels', t('chat.title'), async () => {
    await overlay('new-channel', t('chat.newChannel'));
    await screen('chat', 'General', async () => {
      await reach('Mika');
      await stop('message-actions');
      await overlay('edit-message', t('chat.editOrDelete'));
      await reach('Mika');
      await tap(t('chat.reply'));
      await page.getByRole('textbox').fill('*Three* jars?');
      await stop('reply-unsent');
      await tap(t('chat.send'));
      await stop('reply');
    });
  });
  await screen('journal', t('journal.title'), async () => {
    await overlay('journal-date', t('journal.jump'));
    await screen('journal-entry', 'A good day', () => screen('journal-editor', t('journal.edit')));
  });
  await screen('polls', t('polls.title'), async () => {
    await screen('poll-editor', t('polls.new'));
    await screen('poll', 'What shall we cook', async () => {
      await reach('Soup', 'radio');
      await find('button', t('polls.addComment')).waitFor();
      await stop('poll-voted');
      await overlay('vote-comment', t('polls.addComment'));
    });
  });
  await screen('catch-up', t('catchUp.title'), () => overlay('catch-up-since', t('catchUp.since')));
  await screen('search', t('common.search'), async () => {
    await page.getByRole('textbox').fill('th');
    await find('heading', t('members.title')).waitFor();
    await stop('search-results');
  });
}
