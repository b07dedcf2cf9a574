import { addToGroup } from '@/utils/group-by';

import { isEmptyFrontTerm } from './dialects';
import { asId, asText, countFilled, type ForeignFile, indexBy, type Row } from '../toolkit';

/** The names of the terms assigned to each record, by its id, in the order of assignment. */
export type Terms = Record<'roles' | 'tags' | 'ofPeriods', Map<string | null, string[]>>;

export async function readTerms(json: Row, file: ForeignFile): Promise<Terms> {
  const terms: Terms = { roles: new Map(), tags: new Map(), ofPeriods: new Map() };
  const rows = file.rows(json.taxonomy_terms);
  file.findings.notBroughtOver(
    'formatFindings.left.tagDescriptions',
    countFilled(rows, 'description'),
  );
  const known = indexBy(rows);
  await file.each(json.taxonomy_assignments, null, (assignment) => {
    const term = known.get(asId(assignment.term_id));
    const name = asText(term?.name);
    const subject = asId(assignment.subject_id);
    if (!name || !subject) {
      file.findings.skipped(null, 'importing.skipped.unreadable');
    } else if (assignment.subject_type === 'member') {
      addToGroup(term?.kind === 'role' ? terms.roles : terms.tags, subject, name);
    } else if (assignment.subject_type !== 'front_period') {
      file.findings.notBroughtOver('formatFindings.left.otherTags');
    } else if (!isEmptyFrontTerm(name)) {
      addToGroup(terms.ofPeriods, subject, name);
    }
  });
  return terms;
}
