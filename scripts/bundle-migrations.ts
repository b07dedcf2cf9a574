// Gathers drizzle-kit's SQL files into one JSON array, which Metro, Jest and Node can all load.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = join(__dirname, '../services/database/migrations');
const migrations = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) =>
    readFileSync(join(folder, name), 'utf8').replaceAll('--> statement-breakpoint', ''),
  );

writeFileSync(join(folder, 'bundle.json'), `${JSON.stringify(migrations, null, 2)}\n`);
