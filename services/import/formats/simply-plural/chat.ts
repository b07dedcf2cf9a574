import type { SimplyPluralDump } from './dump';
import type { SourceData } from '../../source-data';
import { asId, asRow, asText, asTime, countFilled, type Row } from '../toolkit';

const STRICT_BASE64 = /^[A-Za-z0-9+/]+={0,2}$/;
/** A word such as "okay" is base64 too, but is short and has none of its signs. */
const LONGEST_LIKELY_WORD = 16;

function mayBeEncrypted(row: Row): row is Row & { message: string } {
  return Boolean(row.iv) && typeof row.message === 'string' && row.message !== '';
}

/**
 * From December 2022 to March 2026, chat was exported under a key that only the server had. Later
 * exports are plain but still carry `iv`, so the text of the whole file decides.
 */
function isEncrypted(rows: Row[]): boolean {
  let looksRandom = false;
  for (const row of rows) {
    if (!mayBeEncrypted(row)) continue;
    const { message } = row;
    if (message.length % 4 !== 0 || !STRICT_BASE64.test(message)) return false;
    looksRandom ||= message.length > LONGEST_LIKELY_WORD || /[+/=]/.test(message);
  }
  return looksRandom;
}

/** `messages` as a list is the server's announcements. Only keyed by channel is it chat. */
function readReshapedChat(dump: SimplyPluralDump): Row[] {
  const { messages } = dump.json;
  return Object.entries(asRow(messages)).flatMap(([channel, rows]) =>
    dump.rows(rows, 'chatMessages').map((row) => ({ ...row, channel })),
  );
}

/** Tools that reshape an export rename a message's keys, wherever they put the messages. */
function withUsualKeys(row: Row): Row {
  if (!('sender' in row || 'content' in row || 'timestamp' in row)) return row;
  return {
    ...row,
    writer: row.writer ?? row.sender,
    message: row.message ?? row.content,
    writtenAt: row.writtenAt ?? row.timestamp,
  };
}

export async function readChat(
  dump: SimplyPluralDump,
): Promise<Pick<SourceData, 'channels' | 'messages'>> {
  const { findings } = dump;
  const channelRows = dump.collection('channels', 'chatChannels');
  const all = dump
    .collection('chatMessages', 'chatMessages')
    .concat(readReshapedChat(dump))
    .map(withUsualKeys);
  const readable = isEncrypted(all) ? all.filter((row) => !mayBeEncrypted(row)) : all;
  if (readable !== all) {
    const count = all.length - readable.length;
    findings.skipped('chatMessages', 'formatFindings.skipped.encryptedMessages', count);
    findings.notice('formatFindings.notices.encryptedChat');
  }

  const messages = await dump.pace.map(readable, (row) => ({
    id: asId(row._id),
    channel: asId(row.channel),
    member: asId(row.writer),
    body: dump.text(row.message),
    createdAt: asTime(row.writtenAt),
    editedAt: asTime(row.updatedAt),
    replyTo: asId(row.replyTo),
  }));
  findings.notBroughtOver(
    'formatFindings.left.channelDescriptions',
    countFilled(channelRows, 'desc'),
  );
  findings.notBroughtOver('formatFindings.left.chatCategories', dump.count('channelCategories'));

  const channels = channelRows.map((row, index) => ({
    id: asId(row._id) ?? `#${index}`,
    name: asText(row.name),
  }));
  return { channels, messages };
}
