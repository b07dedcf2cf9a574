import type { Pace } from '@/utils/pace';

import type { Link } from './links';

/** A record here by its id, or one that is about to be added by its place in the file's list. */
export type Target = string | number;

export type Fate = 'new' | 'alreadyHere' | 'deletedHere' | 'leftOut' | 'skipped';

/** What becomes of each record of one of the file's lists. */
export class ListPlan {
  /** The record here that each one is, or null. */
  readonly ids: (string | null)[];
  readonly fates: Fate[];
  /** For each record that this source brought and says nothing new of, the id that it was given. */
  readonly unchangedIds: (string | undefined)[] = [];
  /** All before this place are unchanged and stay so, which spares most passes a look at them. */
  firstChanged = 0;
  private readonly links: (Link | undefined)[] = [];
  /** The same source's links that no record of this file has. */
  absentLinks: Link[] = [];
  /** Records here that our own export knows to have been deleted on the phone that made it. */
  readonly deletedThere = new Set<string>();
  /** By key, links of no record of the file that are to be written. And keys whose links are to go. */
  readonly rewrittenLinks = new Map<string, Link>();
  readonly forgottenKeys: string[] = [];
  /** A record that comes back gets the id that it had, so that other sources' links find it again. */
  readonly formerIds = new Map<string, number>();
  /** The whole type is left out: nothing is added, compared or removed. */
  isLeftOut = false;

  constructor(
    length: number,
    private readonly unchangedLink?: (index: number, recordId: string) => Link,
  ) {
    this.ids = new Array<string | null>(length).fill(null);
    this.fates = new Array<Fate>(length).fill('new');
  }

  /** What an earlier import remembers of a record. */
  linkAt(index: number): Link | undefined {
    const id = this.unchangedIds[index];
    return id ? this.unchangedLink?.(index, id) : this.links[index];
  }

  setLink(index: number, link: Link | undefined): void {
    this.links[index] = link;
    if (this.unchangedIds[index]) this.unchangedIds[index] = undefined;
    this.lookAgain(index);
  }

  matchUnchanged(first: number, ids: string[]): void {
    const { ids: matched, unchangedIds } = this;
    unchangedIds.length = matched.length;
    for (let at = 0; at < ids.length; at++)
      matched[first + at] = unchangedIds[first + at] = ids[at]!;
    this.fates.fill('alreadyHere', first, first + ids.length);
    if (first === this.firstChanged) this.firstChanged += ids.length;
  }

  private lookAgain(index: number): void {
    if (index < this.firstChanged) this.firstChanged = index;
  }

  match(index: number, id: string | null): void {
    this.ids[index] = id;
    this.fates[index] = id === null ? 'new' : 'alreadyHere';
    this.lookAgain(index);
  }

  /** For a record that was deleted here and comes back. */
  renew(index: number): void {
    const formerId = this.linkAt(index)?.recordId;
    if (formerId) this.formerIds.set(formerId, index);
    this.fates[index] = 'new';
    this.setLink(index, undefined);
  }

  isNew(index: number): boolean {
    return this.fates[index] === 'new';
  }

  willBeHere(index: number): boolean {
    return this.fates[index] === 'new' || this.fates[index] === 'alreadyHere';
  }

  targetOf(index: number): Target {
    return this.ids[index] ?? index;
  }

  /** The ids that have been taken so far. */
  async claimed(pace: Pace): Promise<Set<string | null>> {
    const claimed = new Set<string | null>();
    await pace.each(this.ids, (id) => claimed.add(id));
    return claimed;
  }
}
