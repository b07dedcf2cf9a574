import { addToGroup } from '@/utils/group-by';

import { asId, asRow, asRows, asText, idsAt, type Row } from '../toolkit';

const FRONT_TYPES = ['frontEvent', 'front', 'frontEntry'];
/** The last are the single switches that the front events sum up: read too, they would double them. */
const KNOWN_TYPES = ['system', 'member', 'tag', 'customField', ...FRONT_TYPES, 'ourcanaSwitchAtom'];
const BUILT_IN_TAG = 'tag_default_';

/** Since version 3 the file is a graph. This gives it the lists of the earlier versions. */
export function graphAsLists(graph: Row): Row {
  const nodes = asRows(graph.nodes);
  const ofType = (...types: string[]): Row[] =>
    nodes
      .filter(({ type }) => types.includes(asText(type) ?? ''))
      .map((node) => ({ ...asRow(node.properties), id: node.id }));

  const tagsOf = new Map<string | null, unknown[]>();
  const tagged = asRows(graph.edges).filter(({ type }) => type === 'taggedWith');
  for (const edge of tagged) addToGroup(tagsOf, asId(edge.from), edge.to);
  const usedTags = new Set(idsAt(tagged, 'to'));
  const isWanted = (id: string): boolean => !id.startsWith(BUILT_IN_TAG) || usedTags.has(id);

  return {
    system: ofType('system')[0],
    members: ofType('member').map((member) => ({ ...member, tagIds: tagsOf.get(asId(member.id)) })),
    tags: ofType('tag').filter((tag) => isWanted(asId(tag.id) ?? '')),
    customFields: ofType('customField'),
    frontHistory: ofType(...FRONT_TYPES),
    otherNodes: nodes.filter(({ type }) => !KNOWN_TYPES.includes(asText(type) ?? '')),
  };
}
