import type { RecordKind } from '@/services/records/registry';
import type { Collection } from '@/types/import-link';

import { aspectsOf } from './aspects';
import { type Aspect, type Fact, type KeyOf, type Mention, orderLike, type Values } from './facts';
import { fieldLabel, labelOf, showFact } from './shown';
import { Remembered, tokenOf } from './tokens';
import { comparable, standInNames } from '../../names';
import type { Difference } from '../../preview';
import { comparesAll, offerDifference, type Planning } from '../planning';

/** A record here beside the file's. */
export type RecordPair = {
  key: string;
  about: Pick<Difference, 'type' | 'label' | 'at'>;
  ours: Values;
  theirs: Values;
  /** The version that an earlier file of this source had. */
  remembered: string | null;
  /** Whether this source brought the record, rather than found it here. */
  isOwnedByFile: boolean;
};

type FactPair = { aspect: Aspect; item: string; ours: Fact | undefined; theirs: Fact | undefined };

/** They follow the words that they date, and are no difference by themselves. */
const BOOKKEEPING = ['updatedAt', 'editedAt'];
/** Joining records puts such texts together, so the file's may be here as a part. */
const JOINED_TEXTS = ['description', 'helps', 'notes'];

/** Lists how records of one kind differ from the file's, and applies what the user takes. */
export class RecordComparer {
  private readonly aspects: Aspect[];
  private readonly standIns = standInNames();
  private readonly keysHere = new Map<Collection, Map<string | null, string>>();

  constructor(
    private readonly planning: Planning,
    kind: RecordKind,
    /** The names of the records here that facts may mention, by id. */
    private readonly namesHere = new Map<unknown, string>(),
  ) {
    this.aspects = aspectsOf(kind);
  }

  /** The properties that change, with their new values. Null if none does. */
  compare(pair: RecordPair): Values | null {
    const differing = this.aspects.flatMap((aspect) => this.differingFacts(aspect, pair));
    const remembered = new Remembered(differing.length > 0 ? pair.remembered : null);
    const moved = new Set(differing.filter((facts) => this.followsMember(facts, differing, pair)));
    const taken = differing.filter(
      (facts) =>
        moved.has(facts) || (this.isNews(facts, pair, remembered) && this.offer(facts, pair)),
    );
    const followsFile =
      pair.isOwnedByFile &&
      (taken.length > moved.size || this.planning.choices.differences === 'all');
    if (followsFile)
      taken.push(...differing.filter(({ aspect }) => BOOKKEEPING.includes(aspect.name)));
    return this.apply(taken, pair, followsFile);
  }

  private readonly keyOf: KeyOf = ({ collection, target }) => {
    const { incoming, lists } = this.planning;
    const { ids } = lists[collection];
    const id = typeof target === 'string' ? target : ids[target];
    if (!id) return incoming[collection].at(target as number)!.key;
    if (!this.keysHere.has(collection)) {
      this.keysHere.set(
        collection,
        new Map(ids.map((here, index) => [here, incoming[collection].at(index)!.key])),
      );
    }
    return this.keysHere.get(collection)!.get(id) ?? id;
  };

  private differingFacts(aspect: Aspect, pair: RecordPair): FactPair[] {
    const here = new Map(aspect.read(pair.ours, this.keyOf).map((fact) => [fact.item, fact]));
    const inFile = new Map(aspect.read(pair.theirs, this.keyOf).map((fact) => [fact.item, fact]));
    const differing: FactPair[] = [];
    for (const [item, theirs] of inFile) {
      const ours = here.get(item);
      const { collection, target } = theirs.mentions ?? {};
      const staysOut = collection && !this.planning.lists[collection].willBeHere(target as number);
      if (!staysOut && ours?.value !== theirs.value) differing.push({ aspect, item, ours, theirs });
    }
    for (const [item, ours] of aspect.canBeCleared ? here : []) {
      if (!inFile.has(item)) differing.push({ aspect, item, ours, theirs: undefined });
    }
    return differing;
  }

  /** What is a member's goes with them unasked: when they are added, brought back or matched anew. */
  private followsMember(
    facts: FactPair,
    all: FactPair[],
    { theirs: record, isOwnedByFile }: RecordPair,
  ): boolean {
    const { lists, moves, restoredMembers } = this.planning;
    const { aspect, ours, theirs } = facts;
    const memberOf = (fact?: Fact): unknown =>
      fact?.mentions?.collection === 'members' && fact.mentions.target;
    const member = memberOf(theirs) as number;
    if (moves.size > 0 && isOwnedByFile) {
      const move = moves.get(member);
      if (move && aspect.kind === 'reference' && memberOf(ours) === move.from.id) {
        if (aspect.name !== 'toMemberId') move.writing++;
        return true;
      }
      const takesOver = (to: FactPair, from: FactPair): boolean =>
        to.aspect === from.aspect &&
        !from.theirs &&
        memberOf(from.ours) === moves.get(memberOf(to.theirs) as number)?.from.id;
      if (all.some((other) => takesOver(facts, other) || takesOver(other, facts))) return true;
    }
    const joinsGroup = record.members !== undefined && lists.members.isNew(member);
    return !ours && (restoredMembers.has(member) || joinsGroup);
  }

  /** Whether the file says something that is neither here nor was offered before. */
  private isNews(
    { aspect, ours, theirs }: FactPair,
    pair: RecordPair,
    remembered: Remembered,
  ): boolean {
    const { incoming, lists } = this.planning;
    if (BOOKKEEPING.includes(aspect.name)) return false;
    if (incoming.own && pair.isOwnedByFile) return aspect.kind !== 'photo' || !ours;

    const token = tokenOf(aspect.name, (theirs ?? ours)!);
    if (!theirs) return remembered.spokeOf(token);
    const { collection, target } = theirs.mentions ?? {};
    const mentionsNew = collection && lists[collection].isNew(target as number);
    if (remembered.said(token)) {
      if (!mentionsNew && !comparesAll(this.planning)) return false;
    } else if (remembered.spokeOf(token)) {
      return true;
    }
    if (aspect.kind === 'time') return !ours || pair.isOwnedByFile;
    return !ours || !isAnotherWayToSay(aspect, ours, theirs);
  }

  private offer({ aspect, item, ours, theirs }: FactPair, { key, about }: RecordPair): boolean {
    const fact = (theirs ?? ours)!;
    const isStandIn =
      aspect.name === 'name' && ours && this.standIns.has(comparable(ours.value as string));
    // Not being archived or closed is a state, and no empty field.
    const isSwitch = aspect.kind === 'flag' && item === '';
    return offerDifference(this.planning, {
      key: `${key}/${aspect.name}/${item}`,
      kind: (ours && !isStandIn) || isSwitch ? 'change' : 'fill',
      ...about,
      field: fieldLabel(aspect.name),
      item: fact.label ?? (item && fact.mentions ? this.nameOf(fact.mentions) : null),
      here: showFact(aspect, ours, this.nameOf(ours?.mentions)),
      there: showFact(aspect, theirs, this.nameOf(theirs?.mentions)),
    });
  }

  private nameOf(mention: Mention | undefined): string {
    if (!mention) return '';
    const { collection, target } = mention;
    if (typeof target === 'string') return this.namesHere.get(target) ?? '';
    return labelOf(this.planning.incoming[collection].at(target)!);
  }

  private apply(
    taken: FactPair[],
    { ours, theirs }: RecordPair,
    followsFile: boolean,
  ): Values | null {
    const changed = new Set(taken.map(({ aspect }) => aspect));
    for (const aspect of changed) {
      const items = taken.filter((facts) => facts.aspect === aspect).map(({ item }) => item);
      aspect.copy(theirs, ours, items, this.keyOf);
    }
    for (const aspect of followsFile ? this.aspects.filter(({ hasOrder }) => hasOrder) : []) {
      const before = ours[aspect.name] as unknown[];
      orderLike(aspect, theirs, ours, this.keyOf);
      if (before.some((item, place) => item !== (ours[aspect.name] as unknown[])[place]))
        changed.add(aspect);
    }
    if (changed.size === 0) return null;
    for (const aspect of changed) aspect.tidy?.(ours, theirs);
    return Object.fromEntries(
      [...changed].flatMap(({ writes }) => writes.map((name) => [name, ours[name]])),
    );
  }
}

/** Two apps' versions of one record differ in ways that lose nothing. */
function isAnotherWayToSay({ name, kind }: Aspect, ours: Fact, theirs: Fact): boolean {
  if (kind === 'photo') return true;
  const [here, inFile] = [comparable(String(ours.value)), comparable(String(theirs.value))];
  if (kind === 'json') {
    const items = (JSON.parse(here) as unknown[]).map((item) => JSON.stringify(item));
    return (JSON.parse(inFile) as unknown[]).every((item) => items.includes(JSON.stringify(item)));
  }
  return JOINED_TEXTS.includes(name) ? here.includes(inFile) : here === inFile;
}
