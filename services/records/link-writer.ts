import type { ImportLink } from '@/types/import-link';

import { type LinkList, listBlocks, readBlock, readBlockJson, writeBlock } from './link-blocks';
import type { Session } from '../database/database';

/** Adds to one list of links, each key only once. `finish` removes the earlier links of those keys. */
export class LinkWriter {
  /** The block of each key that was there before the first change. */
  private blockOf: Map<string, number> | undefined;
  private readonly goingKeys = new Set<string>();

  constructor(
    private readonly session: Session,
    private readonly list: LinkList,
  ) {}

  async add(links: ImportLink[]): Promise<void> {
    await this.forget(links.map(({ key }) => key));
    await writeBlock(this.session, this.list, links);
  }

  async forget(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    const blockOf = (this.blockOf ??= await this.findKeys());
    if (blockOf.size > 0) for (const key of keys) if (blockOf.has(key)) this.goingKeys.add(key);
  }

  async finish(): Promise<void> {
    const { session, list, blockOf, goingKeys } = this;
    for (const id of new Set([...goingKeys].map((key) => blockOf!.get(key)!))) {
      const links = await readBlock(session, list.collection, id);
      const staying = links.filter(({ key }) => !goingKeys.has(key));
      await writeBlock(session, list, staying, id);
    }
  }

  private async findKeys(): Promise<Map<string, number>> {
    const blockOf = new Map<string, number>();
    for (const id of await listBlocks(this.session, this.list)) {
      const { externalId } = await readBlockJson(this.session, id);
      for (const key of JSON.parse(externalId!) as string[]) blockOf.set(key, id);
    }
    return blockOf;
  }
}

/** For links that came from a file, which may have been edited. Of each key, the first stays. */
export async function dropRepeatedKeys(session: Session, list: LinkList): Promise<void> {
  const repeated = await session.rows(
    `SELECT 1 FROM import_links, json_each(external_id) link WHERE source = ? AND record_type = ?
     GROUP BY link.value HAVING count(*) > 1 LIMIT 1`,
    [list.source, list.collection],
  );
  if (repeated.length === 0) return;
  const seen = new Set<string>();
  for (const id of await listBlocks(session, list)) {
    const links = await readBlock(session, list.collection, id);
    await writeBlock(
      session,
      list,
      links.filter(({ key }) => !seen.has(key) && seen.add(key)),
      id,
    );
  }
}
