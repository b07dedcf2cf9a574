import type { Pace } from '@/utils/pace';

import { splitFrontMatter } from './front-matter';
import { withAmpersandMentions, withBlurAsSpoilers } from './markup';
import { createSourceData } from '../../source-data';
import { asId, asList, asRows, asText, ForeignFile, indexBy, labelled, type Row } from '../toolkit';

/** Ampersand's tables, and its Markdown with the names that mentions refer to. */
export class AmpersandFile extends ForeignFile {
  readonly members: Row[];
  readonly systems: Row[];
  readonly tags: Row[];
  private readonly named: Map<string | null, Row>;

  constructor(
    readonly tables: Row,
    pace: Pace,
  ) {
    super(createSourceData('ampersand', { marksCustomFronts: true }), pace);
    this.members = this.memberRows(tables.members, 'uuid');
    this.systems = this.rows([...asList(tables.systems), ...[tables.system ?? []].flat()]);
    this.tags = this.rows(tables.tags);
    const records = [
      ...this.members,
      ...this.systems,
      ...this.tags,
      ...asRows(tables.journalPosts),
    ];
    this.named = indexBy(records, 'uuid');
  }

  /** The name or title of a member, system, tag or post. */
  titleOf(uuid: string): string | null {
    const record = this.named.get(uuid);
    return asText(record?.name ?? record?.title);
  }

  /** Markdown without its front matter, and the value there of either spelling of a key. */
  markdown(stored: unknown, ...keys: string[]): { text: string; value: string | null } {
    const { text, value, hasOtherKeys } = splitFrontMatter(asText(stored) ?? '', ...keys);
    if (hasOtherKeys) this.findings.notBroughtOver('formatFindings.left.textStyling');
    return { text: this.withOurMarkup(text), value: value && this.withOurMarkup(value) };
  }

  override text(stored: unknown): string | null {
    return this.markdown(stored).text || null;
  }

  /** One line for each of a record's comments. */
  comments(record: Row): (string | null)[] {
    return asRows(record.comments).map((comment) =>
      labelled(this.nameOf(asId(comment.member)), this.text(comment.comment)),
    );
  }

  private withOurMarkup(text: string): string {
    return withAmpersandMentions(withBlurAsSpoilers(text), this, (uuid) => this.titleOf(uuid));
  }
}
