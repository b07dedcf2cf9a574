export type TransferRoutes = {
  Import: { firstLaunch?: boolean } | undefined;
  Export: undefined;
};
