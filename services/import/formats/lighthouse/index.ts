import { AppError } from '@/utils/app-error';

import { readProfiles } from './profiles';
import { readTables, startsWithTable } from './tables';
import { readWriting } from './writing';
import type { Zip } from '../../file/zip';
import type { Format, Reading } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import { ForeignFile } from '../toolkit';

async function readZipWithoutData(zip: Zip, { pace }: Reading): Promise<SourceData | null> {
  const file = new ForeignFile(createSourceData('lighthouse'), pace);
  const tables = await readTables(zip, file);
  if (!tables.userInfo && !tables.alters) return null;
  await readProfiles(tables, file);
  await readWriting(tables, file);
  file.findings.notice('formatFindings.notices.lighthouseHoldsNoFronts');
  return file.data;
}

/** A zip of CSV files, one for each table of its database. */
export const lighthouse: Format = {
  readZipWithoutData,
  binary: {
    matches: startsWithTable,
    read: () => Promise.reject(new AppError('formatFindings.refusals.lighthouseOneTable')),
  },
};
