import { OWN_SOURCE } from '@/types/import-link';
import type { Instant } from '@/types/model';
import type { Pace } from '@/utils/pace';

import { Findings } from '../findings';
import type { Incoming, IncomingRecords } from '../incoming';
import type { SourceData, SourceSystem } from '../source-data';
import { normaliseEntries } from './entries';
import { findFileTime } from './file-time';
import { normaliseGroups } from './groups';
import type { Job } from './job';
import { idKey } from './keys';
import { hasLostCharacters } from './lost-characters';
import { normalisePolls } from './polls';
import { normaliseReminders } from './reminders';
import { Roster } from './roster';
import { longText, shortText, storable } from './text';
import { normaliseChat, normaliseJournal, normaliseNotes } from './writing';

function systemProfileOf(system: SourceSystem): Incoming['systemProfile'] {
  const name = shortText(system.name);
  const description = longText(system.description);
  const photo = system.photo ?? null;
  return name || description || photo ? { name, description, photo } : null;
}

function reportEmptyFields({ data, findings }: Job): void {
  const empty = new Set(data.fieldNames);
  for (const { fields = [] } of data.members) {
    for (const { key, value } of fields) if (value?.trim()) empty.delete(key);
  }
  findings.notBroughtOver('importing.left.emptyFields', empty.size);
}

/** Applies every repair that formats have in common. It looks at nothing but the file and the clock. */
export async function normalise(data: SourceData, now: Instant, pace: Pace): Promise<Incoming> {
  const findings = new Findings(data.findings.list());
  const job: Job = { data, findings, pace, now, fileTime: await findFileTime(data, now, pace) };

  const roster = await Roster.of(job);
  const { entries, looseComments } = await normaliseEntries(job, roster);
  pace.progress(0.7);
  const chat = await normaliseChat(job, roster);
  const notes = await normaliseNotes(job, roster);
  const journalEntries = await normaliseJournal(job, roster, data.journal.concat(looseComments));
  const polls = await normalisePolls(job, roster);
  roster.reportUnusedDeleted();
  reportEmptyFields(job);
  // Last, since only now is it known which deleted members come over.
  const groups = await normaliseGroups(job, roster);
  const records: IncomingRecords = {
    members: roster.members,
    groups,
    frontEntries: entries,
    notes,
    ...chat,
    journalEntries,
    polls,
    reminders: normaliseReminders(job),
  };
  if (await hasLostCharacters(records, pace)) findings.notice('importing.notices.lostCharacters');
  pace.progress(1);

  return {
    format: data.format,
    source: data.ids === 'ours' ? OWN_SOURCE : storable(data.source),
    producer: data.producer,
    fileTime: job.fileTime,
    marksCustomFronts: data.marksCustomFronts,
    systemProfile: systemProfileOf(data.system),
    ...records,
    photoStep:
      data.photoStep?.map(({ member, photo }) => ({ key: idKey(data, member) ?? member, photo })) ??
      null,
    own: null,
    findings: findings.list(),
  };
}
