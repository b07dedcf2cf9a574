import {
  asRow,
  asText,
  asTexts,
  asTime,
  type ForeignFile,
  isRow,
  joinLines,
  type Row,
  sortedBy,
} from '../toolkit';

const keysOf = (tier: string): Record<keyof typeof PRIMARY_KEYS, string> => ({
  members: `${tier}Ids`,
  note: `${tier}Note`,
  mood: `${tier}Mood`,
  location: `${tier}Location`,
  energy: `${tier}Energy`,
});

/** Also the keys of each tier of the live front. */
const PRIMARY_KEYS = {
  members: 'memberIds',
  note: 'note',
  mood: 'mood',
  location: 'location',
  energy: 'energyLevel',
};

/** Where a history row keeps each tier, the highest first. */
const TIERS = [
  { name: 'primary', keys: PRIMARY_KEYS },
  { name: 'coFront', keys: keysOf('coFront') },
  { name: 'coConscious', keys: keysOf('coConscious') },
] as const;
type Tier = (typeof TIERS)[number];

function detailsOf(row: Row, { keys }: Tier, file: ForeignFile): string[] {
  const energy = asText(row[keys.energy]);
  return [
    file.text(row[keys.note]),
    file.line('importedWords.labels.mood', row[keys.mood]),
    file.line('importedWords.labels.location', row[keys.location]),
    file.line('importedWords.labels.energy', energy && `${energy}/10`),
  ].filter((line) => line !== null);
}

/** The live state in the shape of an open history row. Old files have one flat tier. */
function liveRow(front: Row): Row {
  const row: Record<string, unknown> = { startTime: front.startTime };
  for (const { name, keys } of TIERS) {
    const tier = name === 'primary' && !isRow(front.primary) ? front : asRow(front[name]);
    for (const [part, key] of Object.entries(PRIMARY_KEYS)) {
      row[keys[part as keyof typeof keys]] = tier[key];
    }
  }
  return row;
}

/** Details written after a front began, by its start and tier. */
class LaterDetails {
  private readonly lines = new Map<string, Set<string>>();
  private readonly unplaced = new Set<string>();

  constructor(private readonly file: ForeignFile) {}

  add(row: Row, tier: Tier): void {
    const details = detailsOf(row, tier, this.file);
    if (details.length === 0) return;
    const key = `${asTime(row.startTime)} ${tier.name}`;
    const lines = this.lines.get(key) ?? new Set();
    for (const line of details) lines.add(line);
    this.lines.set(key, lines);
    this.unplaced.add(key);
  }

  /** The tier's own details, then the later ones that say something new. */
  allOf(row: Row, tier: Tier): string[] {
    const own = detailsOf(row, tier, this.file);
    const key = `${asTime(row.startTime)} ${tier.name}`;
    const later = this.lines.get(key);
    if (!later) return own;
    this.unplaced.delete(key);
    return [...new Set([...own, ...later])];
  }

  reportUnplaced(): void {
    this.file.findings.skipped(null, 'importing.skipped.commentOfNothing', this.unplaced.size);
  }
}

/** Rows have no ids. Two that share a start and a member are told apart by their ends. */
function idSource(): (row: Row, member: string) => string {
  const ends = new Map<string, unknown>();
  return (row, member) => {
    const id = `${asTime(row.startTime)}:${member}`;
    if (!ends.has(id)) ends.set(id, row.endTime);
    return ends.get(id) === row.endTime ? id : `${id}:${asTime(row.endTime)}`;
  };
}

export async function readFronts(json: Row, file: ForeignFile): Promise<void> {
  const history = file.rows(json.frontHistory, 'frontEntries');
  // A row of any other type logs an edit. It stays open for ever, but is no front.
  const isFront = (row: Row): boolean => (asText(row.changeType) ?? 'front') === 'front';
  const rows = history.filter(isFront);
  const edits = sortedBy(
    history.filter((row) => !isFront(row)),
    (row) => row.changeTime,
  );

  const later = new LaterDetails(file);
  await file.pace.each(edits, (row) => {
    later.add(row, TIERS.find(({ name }) => name === row.changeTier) ?? TIERS[0]);
  });
  const live = liveRow(asRow(json.front));
  const liveStart = asTime(live.startTime);
  if (liveStart !== null) {
    if (!rows.some((row) => asTime(row.startTime) === liveStart)) rows.unshift(live);
    else for (const tier of TIERS) later.add(live, tier);
  }

  const idOf = idSource();
  const { intervals } = file.data;
  await file.pace.each(rows, (row) => {
    const start = asTime(row.startTime);
    const end = (row.endTime ?? null) === null ? 'next-start' : asTime(row.endTime);
    const seen = new Set<string>();
    for (const tier of TIERS) {
      const members = asTexts(row[tier.keys.members]);
      if (members.length === 0) {
        later.add(row, tier);
        continue;
      }
      const heading = tier.name === 'coConscious' && file.word('importedWords.labels.coConscious');
      const notes = joinLines([heading, ...later.allOf(row, tier)]);
      const primary = tier.name === 'primary';
      for (const member of members) {
        if (!seen.has(member)) {
          intervals.push({ id: idOf(row, member), member, start, end, primary, notes });
        }
        seen.add(member);
      }
    }
    // A row of nobody still ends the open row before it.
    if (seen.size === 0) intervals.push({ id: null, member: null, start, end });
  });
  later.reportUnplaced();
}
