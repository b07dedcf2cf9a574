import { addToGroup } from '@/utils/group-by';

import { asId, asText, type Row } from '../../values';
import { indexBy } from '../common/lookups';
import type { Translation } from '../common/translation';

/** The names of the terms assigned to each record, by its id, in the order of assignment. */
export type Terms = Record<'roles' | 'tags' | 'ofPeriods', Map<string | null, string[]>>;

export async function readTerms(json: Row, file: Translation): Promise<Terms> {
  const terms: Terms = { roles: new Map(), tags: new Map(), ofPeriods: new Map() };
  const known = indexBy(file.rows(json.taxonomy_terms));
  await file.each(json.taxonomy_assignments, null, (assignment) => {
    const term = known.get(asId(assignment.term_id));
    const name = asText(term?.name);
    const subject = asId(assignment.subject_id);
    if (!name || !subject) {
      file.findings.skipped(null, 'importing.skipped.unreadable');
    } else if (assignment.subject_type === 'member') {
      addToGroup(term?.kind === 'role' ? terms.roles : terms.tags, subject, name);
    } else if (assignment.subject_type !== 'front_period') {
      file.findings.notBroughtOver('formatNotes.left.otherTags');
    } else if (name !== 'Front') {
      // PluralSpace marks every ordinary period "Front", which says nothing.
      addToGroup(terms.ofPeriods, subject, name);
    }
  });
  return terms;
}
