import { openDatabaseAsync } from 'expo-sqlite';

import type { Driver, SqlValue } from './driver';

const FILE_NAME = 'porch.db';

/** The driver for phones and the browser. */
export async function openExpoDriver(): Promise<Driver> {
  const connection = await openDatabaseAsync(FILE_NAME);
  return {
    exec: (sql) => connection.execAsync(sql),
    async rows(sql, params) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => connection.closeAsync(),
  };
}
