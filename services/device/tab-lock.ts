/** Resolves once this copy of the app may open the database. On a phone there is only one. */
export async function claimDatabase(_onWaiting: () => void): Promise<void> {}
