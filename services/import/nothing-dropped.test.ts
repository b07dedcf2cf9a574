import { createTestContext } from '@/testing/context';
import { readContent, SAMPLES } from '@/testing/import-files';
import { importContent } from '@/testing/import-samples';
import { readEverything } from '@/testing/stored-data';
import { contentsOf, stringsIn, without } from '@/testing/written-text';
import { Pace } from '@/utils/pace';

import { normalise } from './normalise';

/** Every string counts as written by a person, unless its place is listed here. */
const NOT_WRITTEN = {
  ids: /(^|[._])(ids?|uid|uuid|oid|key|parent|order)(\.\d+)?$|[a-z](Ids?|Uuid|IdsJson)(\.\d+)?$/,
  times: /([._](at|timestamp|created|created_on|timezone)|[a-z]At)$|^timezone$/,
  colours: /([._]colou?r|[a-z]Hex)$/,
  'pictures and their addresses':
    /([._](url|uri|path|image|avatar)|[a-z](Url|Path))$|^(avatars|media_files|uploaded_files)\./,
  'words that the app chose':
    /(^|[._])(type|kind|table|collection|precision|visibility|level|audience|privacy|front_role|imageClip|is_\w+)$|[a-z](Type|Tier)$|^polls\.\d+\.status$/,
  'what the file says of itself': /(^|\.)(_meta|producer|capabilities|warnings)\.|^app(Name)?$/,
  settings:
    /(^|\.)(config|appConfig|privacy)\.|typeConfigJson$|^system\.(date_format|delete_conf)|_(term|enabled)$/,
  'choices of a field that nobody chose': /^custom_fields\.\d+\.options\./,
  'secrets, which are never looked at': /^(private|tokens|securityLogs|dataExports)\.|Password$/,
};
/** Ourcana makes this tag itself, and nobody has it. */
const BUILT_IN = ['Fronting'];
const CASES = ['pluralport-losses', 'prism-pluralport', 'sp-chat-sender', 'sp-keyed'].map(
  (name) => ({ name: `cases/${name}.json` }),
);

/** Its words, without ids, the tags of HTML and the keys of JSON and YAML, which rightly go. */
const wordsOf = (text) =>
  text
    .replace(/<[^<>]*>|\(member:.*?\)|&\w+;|"\w+":(null)?|^custom[\w-]+:|[\w-]*\d[\w-]*/gm, ' ')
    .toLowerCase()
    .match(/\p{L}{2,}/gu) ?? [];

async function countedIn(content) {
  const data = await readContent(content).catch(() => null);
  if (!data) return Infinity;
  const { findings } = await normalise(data, Date.UTC(2027, 0), new Pace());
  const left = findings.filter(({ kind }) => kind !== 'notice');
  return left.reduce((sum, { count }) => sum + count, 0);
}

async function droppedUnseen({ json, repack }) {
  const context = await createTestContext();
  await importContent(context, repack(json));
  const stored = stringsIn(await readEverything(context)).map(({ text }) => text.toLowerCase());
  const written = stringsIn(json)
    .flatMap(({ path, text }) => text.split(/\|{3}|^---$/m).map((part) => ({ path, text: part })))
    .map(({ path, text }) => ({ path, text, place: path.join('.'), words: wordsOf(text) }))
    .filter(({ words, text }) => words.length > 0 && !BUILT_IN.includes(text))
    .filter(({ place }) => !Object.values(NOT_WRITTEN).some((pattern) => pattern.test(place)));
  const isStored = ({ words }) => stored.some((text) => words.every((word) => text.includes(word)));

  const counted = await countedIn(repack(json));
  const dropped = [];
  for (const { path, place, text } of written.filter((piece) => !isStored(piece))) {
    // It is counted if the preview counts less without it, or without a record around it that
    // was left out whole.
    let isCounted = false;
    for (let depth = path.length; depth > 0 && !isCounted; depth--) {
      const around = path.slice(0, depth);
      const inside = written.filter((piece) => piece.place.startsWith(`${around.join('.')}.`));
      if (inside.filter(isStored).length > inside.length / 2) break;
      isCounted = (await countedIn(repack(without(json, around)))) < counted;
    }
    if (!isCounted) dropped.push(`${place}: ${text.slice(0, 60)}`);
  }
  return dropped;
}

const FILES = [...SAMPLES, ...CASES].filter(({ importFirst }) => !importFirst);

it.each(FILES)('stores or counts all that a person wrote in $name', async (sample) => {
  expect(await droppedUnseen(contentsOf(sample))).toEqual([]);
});
