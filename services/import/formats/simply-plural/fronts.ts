import type { SimplyPluralDump } from './dump';
import type { SourceComment, SourceData, SourceInterval } from '../../source-data';
import { asId, asNumeral, asRows, asText, asTime, type Row } from '../toolkit';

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

export async function readFronts(
  dump: SimplyPluralDump,
): Promise<Pick<SourceData, 'intervals' | 'comments'>> {
  const comments: SourceComment[] = [];
  const addComment = (row: string | null, comment: Row): void => {
    comments.push({ row, text: dump.text(comment.text), time: asTime(comment.time) });
  };
  const customFrontIds = new Set(dump.customFronts.map((row) => asId(row._id)));

  const intervals = await dump.pace.map(
    dump.collection('frontHistory', 'frontEntries'),
    (row, index) => {
      const member = asId(row.member);
      const interval: SourceInterval = {
        id: asId(row._id),
        // `custom` is often missing or wrong. It only settles an id that both collections have.
        member:
          row.custom === true && customFrontIds.has(member) ? dump.customFrontId(member) : member,
        start: asTime(row.startTime),
        end: row.live === true ? 'open' : asTime(row.endTime),
        status: row.customStatus ? dump.text(row.customStatus) : null,
      };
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
