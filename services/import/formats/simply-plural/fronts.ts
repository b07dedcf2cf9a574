import type { SimplyPluralDump } from './dump';
import type { LongListReading } from '../../file/json';
import type { SourceComment, SourceData, SourceInterval } from '../../source-data';
import { asId, asNumeral, asRows, asText, asTime, createSharedIds, type Row } from '../toolkit';

/** Before this version of the app, who was fronting stood in `fronters` and not in the history. */
const FIRST_VERSION_WITH_LIVE_ROWS = 149;

/** The list was never cleared, so in any later account it is stale. */
function readOldFronters(dump: SimplyPluralDump): SourceInterval[] {
  const version = asNumeral(dump.first('private').latestVersion);
  if (version === null || version >= FIRST_VERSION_WITH_LIVE_ROWS) return [];
  return dump.collection('fronters', 'frontEntries').map((row) => ({
    // Its `_id` is the member's, and says nothing of which front this is.
    id: null,
    member: asId(row._id),
    start: asTime(row.startTime),
    end: 'open',
  }));
}

const HISTORY_KEY = 'frontHistory';
/** No JSON can hold this, so it tells an interval from a row. */
const IS_READ = Symbol();

function toInterval(row: Row, memberId = asId): SourceInterval & { mark: symbol } {
  return {
    mark: IS_READ,
    id: asId(row._id),
    member: memberId(row.member),
    start: asTime(row.startTime),
    end: row.live === true ? 'open' : asTime(row.endTime),
    status: row.customStatus ? asText(row.customStatus) : null,
  };
}

/** Most rows need nothing else from the file, and take a third of the memory as intervals. */
export function frontHistoryReading(): LongListReading {
  const memberId = createSharedIds();
  return {
    key: HISTORY_KEY,
    condense(item) {
      const row = item as Row | null;
      return row?._id && !row.custom && !row.comments ? toInterval(row, memberId) : item;
    },
  };
}

export async function readFronts(
  dump: SimplyPluralDump,
): Promise<Pick<SourceData, 'intervals' | 'comments'>> {
  const comments: SourceComment[] = [];
  const addComment = (row: string | null, comment: Row): void => {
    comments.push({ row, text: dump.text(comment.text), time: asTime(comment.time) });
  };
  const customFrontIds = new Set(dump.customFronts.map((row) => asId(row._id)));

  const intervals = await dump.pace.map(
    dump.collection(HISTORY_KEY, 'frontEntries'),
    (row, index) => {
      const interval = row.mark === IS_READ ? (row as SourceInterval) : toInterval(row);
      if (interval.status) interval.status = dump.text(interval.status);
      // `custom` is often missing or wrong. It only settles an id that both collections have.
      if (row.custom === true && customFrontIds.has(interval.member))
        interval.member = dump.customFrontId(interval.member);
      if (row.comments) {
        interval.row = interval.id ?? `#${index}`;
        for (const comment of asRows(row.comments)) addComment(interval.row, comment);
      }
      return interval;
    },
  );

  await dump.pace.each(dump.collection('comments', null), (comment) => {
    const isOnFront = (asText(comment.collection) ?? 'frontHistory') === 'frontHistory';
    addComment(isOnFront ? asId(comment.documentId) : null, comment);
  });
  for (const interval of readOldFronters(dump)) intervals.push(interval);
  return { intervals, comments };
}
