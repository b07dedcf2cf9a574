import { inFileTurn } from './file-turns';
import {
  damagedPath,
  findIntactCopy,
  readPresentSettings,
  type RestoreResult,
  withStagedCopy,
} from './restore.service';
import { createSession } from '../database/database';
import { type Driver, type SideConnection, withConnection } from '../database/driver';
import { writeLastSettings } from '../database/last-settings';
import { migrate } from '../database/migrate';
import type { DataHome } from '../device/data-home';
import { readSettings, writeSettings } from '../settings/settings.service';

// The ways on from a database that will not open. No context may be open while they run.

/** The old file is moved only now that its successor is ready, and is never removed. */
async function takeOver(home: DataHome, driver: Driver, successor: SideConnection): Promise<void> {
  // If the app dies between the next steps, this file keeps the gap from passing for a new install.
  await writeLastSettings(home.files, await readSettings(createSession(successor)));
  await driver.setAside({ files: home.files, path: damagedPath(home) });
  await successor.install();
}

export function recoverFromCopy(home: DataHome, id: string): Promise<RestoreResult> {
  const { files } = home;
  return inFileTurn(files, async () => {
    const copy = await findIntactCopy(files, id);
    return withConnection(home.openDriver(), (driver) =>
      withStagedCopy({ files, driver }, copy, (staged) => takeOver(home, driver, staged)),
    );
  });
}

/** Goes back to first launch, where an export can be imported. Settings and backups stay. */
export function startAgain(home: DataHome): Promise<void> {
  const { files } = home;
  return inFileTurn(files, () =>
    withConnection(home.openDriver(), (driver) =>
      withConnection(driver.openSide(), async (blank) => {
        await migrate(blank);
        const settings = await readPresentSettings({ files, driver });
        await writeSettings(createSession(blank), { ...settings, firstLaunchDone: false });
        await takeOver(home, driver, blank);
      }),
    ),
  );
}
