/** A closed page runs nothing, so a browser checks for the weekly backup only while it is open. */
export function startBackupTask(): void {}
