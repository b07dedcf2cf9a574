import type { Pace } from '@/utils/pace';

import { splitFrontMatter } from './front-matter';
import { createSourceData } from '../../source-data';
import { asId, asList, asRows, asText, labelled, type Row } from '../../values';
import { indexBy } from '../common/lookups';
import { Translation } from '../common/translation';

const MENTION = /@<([mstj]):([^<>\n]{1,200})>/g;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Ampersand's tables, and its Markdown with the names that mentions refer to. */
export class AmpersandFile extends Translation {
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
    const { text, value } = splitFrontMatter(asText(stored) ?? '', ...keys);
    return { text: this.withNames(text), value: value && this.withNames(value) };
  }

  text(stored: unknown): string | null {
    return this.markdown(stored).text || null;
  }

  /** One line for each of a record's comments. */
  comments(record: Row): (string | null)[] {
    return asRows(record.comments).map((comment) =>
      labelled(this.nameOf(asId(comment.member)), this.text(comment.comment)),
    );
  }

  private withNames(text: string): string {
    return text.replace(MENTION, (written, kind: string, target: string) => {
      const name = this.titleOf(target) ?? (UUID.test(target) ? null : target);
      if (name) return `@${name.trim()}`;
      return kind === 'm' ? `@${this.nameOf(target)}` : written;
    });
  }
}
