export type SettingsRoutes = {
  Settings: undefined;
  About: undefined;
  Backups: undefined;
  DeleteAll: undefined;
};
