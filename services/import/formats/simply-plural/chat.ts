import type { Pace } from '@/utils/pace';

import type { SourceData } from '../../source-data';
import { asId, asText, asTime, isRow, type Row } from '../../values';
import { countFilled, readRows } from '../rows';
import type { Dump } from './dump';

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
function readReshapedChat({ json, findings }: Dump): Row[] {
  if (!isRow(json.messages)) return [];
  return Object.entries(json.messages).flatMap(([channel, rows]) =>
    readRows(rows, findings, 'chatMessages').map((row) => ({
      ...row,
      channel,
      writer: row.writer ?? row.sender,
      message: row.message ?? row.content,
      writtenAt: row.writtenAt ?? row.timestamp,
    })),
  );
}

export async function readChat(
  dump: Dump,
  pace: Pace,
): Promise<Pick<SourceData, 'channels' | 'messages'>> {
  const { findings } = dump;
  const channelRows = dump.rows('channels', 'chatChannels');
  const all = dump.rows('chatMessages', 'chatMessages').concat(readReshapedChat(dump));
  const readable = isEncrypted(all) ? all.filter((row) => !mayBeEncrypted(row)) : all;
  if (readable !== all) {
    const count = all.length - readable.length;
    findings.skipped('chatMessages', 'formats.simplyPlural.encryptedMessages', count);
    findings.notice('formats.simplyPlural.encryptedChat');
  }

  let replies = 0;
  const messages = await pace.map(readable, (row) => {
    if (row.replyTo) replies++;
    return {
      id: asId(row._id),
      channel: asId(row.channel),
      member: asId(row.writer),
      body: dump.text(row.message),
      createdAt: asTime(row.writtenAt),
      editedAt: asTime(row.updatedAt),
    };
  });
  findings.notBroughtOver('importing.left.replyLinks', replies);
  findings.notBroughtOver('importing.left.channelDescriptions', countFilled(channelRows, 'desc'));
  findings.notBroughtOver('importing.left.chatCategories', dump.count('channelCategories'));

  const channels = channelRows.map((row, index) => ({
    id: asId(row._id) ?? `#${index}`,
    name: asText(row.name),
  }));
  return { channels, messages };
}
