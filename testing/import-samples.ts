import { createDecipheriv, scryptSync } from 'node:crypto';

import { unzipSync } from 'fflate';

import { exportFull } from '@/services/export/full-export';
import { planImport, prepareImport, runImport } from '@/services/import/import.service';

import { createTestContext } from './context';
import { readContent, sampleBytes, zipOf } from './import-files';

/** The whole import, with the data command's defaults. */
export async function importContent(
  context,
  content,
  { passphrase, mode = 'add', ...choices } = {},
) {
  const incoming = await prepareImport(context, await readContent(content, passphrase));
  return runImport(
    context,
    await planImport(context, incoming, { mode, running: 'keep', ...choices }),
  );
}

/** An empty app, or one that holds the file that this sample needs first. */
export async function contextFor({ importFirst }) {
  const context = await createTestContext();
  if (importFirst) await importContent(context, sampleBytes(importFirst));
  return context;
}

export async function exported(context) {
  const pieces = [];
  for await (const piece of exportFull(context)) pieces.push(piece);
  return JSON.parse(Buffer.concat(pieces).toString());
}

/** An export in the terms of the expected files: names in place of ids. */
export function inPlainTerms({ members, groups, frontEntries, ...rest }) {
  const nameOf = (id) => members.find((member) => member.id === id).name;
  const pathOf = (id) => {
    const group = groups.find((candidate) => candidate.id === id);
    return group ? [...pathOf(group.parentId), group.name] : [];
  };
  const counted = ['notes', 'journalEntries', 'polls', 'chatChannels', 'chatMessages'];
  return {
    members: members.map((member) => ({
      name: member.name,
      pronouns: member.pronouns,
      roles: [...member.roles].sort(),
      color: member.color,
      description: member.description,
      helps: member.helps,
      archived: member.archived,
      favorite: member.favorite,
      isCustomFront: member.isCustomFront,
      hasPhoto: Boolean(member.photoBase64),
      customFields: member.customFields.map(({ key, value }) => [key, value]),
    })),
    groups: groups.map(({ id, memberIds }) => ({
      path: pathOf(id),
      members: memberIds.map(nameOf).sort(),
    })),
    fronts: frontEntries.map(({ id: _, memberId, ...entry }) => ({
      ...entry,
      member: nameOf(memberId),
    })),
    counts: Object.fromEntries(counted.map((list) => [list, rest[list].length])),
  };
}

function parsed(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

/** Prism also reads its JSON unencrypted, which spares each variation the key derivation. */
function decryptPrism(file, passphrase) {
  const bytes = Buffer.from(file);
  const sealed =
    bytes.toString('latin1', 0, 6) === 'PRISM2'
      ? bytes.subarray(62)
      : bytes.subarray(66, 66 + bytes.readUInt32BE(62));
  const key = scryptSync(passphrase, bytes.subarray(18, 50), 32, { N: 2 ** 15, maxmem: 2 ** 26 });
  const cipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(50, 62));
  return cipher.update(sealed.subarray(0, -16));
}

/** A sample's main JSON document, and how to put another in its place. Null if it has none. */
export function documentOf({ name, passphrase }) {
  const bytes = sampleBytes(name);
  if (!name.endsWith('.zip')) {
    const json = parsed(passphrase ? decryptPrism(bytes, passphrase) : bytes);
    return json ? { json, repack: (content) => content } : null;
  }
  const files = unzipSync(bytes);
  const [path] = Object.keys(files)
    .filter((entry) => entry.endsWith('.json'))
    .sort((a, b) => files[b].length - files[a].length);
  return path
    ? { json: parsed(files[path]), repack: (content) => zipOf({ ...files, [path]: content }) }
    : null;
}
