import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { notes } from '@/services/database/schema';
import { switchFront } from '@/services/front/front.service';
import { saveChannel } from '@/services/together/chat.service';
import { listMessages } from '@/services/together/message-list.service';
import { getNote } from '@/services/together/note.service';
import { getPoll, savePoll } from '@/services/together/poll.service';
import { addMember } from '@/testing/context';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

async function open(context, place) {
  renderApp(context);
  await press('Together');
  await press(new RegExp(`^${place},`));
}

test('a message that cannot be stored stays in the composer, and a double tap sends it once', async () => {
  let isFull = true;
  const onStatement = (sql) => {
    if (isFull && sql.startsWith('insert into "chat_messages"')) throw new Error('SQLITE_FULL');
  };
  const context = await createAppContext({}, { onStatement });
  const channelId = await saveChannel(context, null, 'Kitchen');
  await open(context, 'Chat');
  await press(/^Kitchen/);
  fireEvent.changeText(await control('Message'), 'Tea?');
  await press('Send');
  await text(/out of space/);
  expect((await control('Message')).props.value).toBe('Tea?');

  isFull = false;
  const send = await control('Send');
  fireEvent.press(send);
  fireEvent.press(send);
  await control(/^No author, .*: Tea\?$/);
  expect((await listMessages(context, { channelId }, null)).items).toHaveLength(1);
  expect((await control('Message')).props.value).toBe('');
});

test('while a custom front is fronting, a vote asks who is voting and offers only members', async () => {
  const context = await createAppContext();
  const ash = await addMember(context, 'Ash');
  await switchFront(context, await addMember(context, 'Blurry', { isCustomFront: true }));
  const options = ['Soup', 'Rice'].map((label) => ({ id: null, label }));
  const pollId = await savePoll(context, null, { question: 'Dinner?', options });
  await open(context, 'Polls');
  await press(/^Dinner/);
  await press(/^Soup/);
  await text('Who is voting?');
  expect(screen.queryByLabelText('Blurry')).toBeNull();
  await press('Ash');
  await control('Voting as: Ash');
  expect((await getPoll(context, pollId)).votes).toMatchObject([{ memberId: ash }]);
});

test('an over-long note by an archived member shows whole, and an edit keeps its author', async () => {
  const context = await createAppContext();
  const authorId = await addMember(context, 'Wren', { archived: true });
  await switchFront(context, await addMember(context, 'Ash'));
  const body = 'x'.repeat(6000);
  await context.db.write(({ orm }) =>
    orm.insert(notes).values({ id: 'long', body, authorId, createdAt: 1 }),
  );
  await open(context, 'Notes');
  await press('Show more');
  await text(body);
  await text('Wren');
  await press('Edit note');
  fireEvent.changeText(await control('Note'), 'y'.repeat(6000));
  await press('Save');
  await waitFor(async () =>
    expect(await getNote(context, 'long')).toMatchObject({ body: 'y'.repeat(6000), authorId }),
  );
});
