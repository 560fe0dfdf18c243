import { AboutScreen } from './AboutScreen';
import { ImportBackupScreen } from './ImportBackupScreen';
import { SettingsHomeScreen } from './SettingsHomeScreen';
import { SnapshotsScreen } from './SnapshotsScreen';

export const settingsRoutes = {
  SettingsHome: () => SettingsHomeScreen,
  ImportBackup: () => ImportBackupScreen,
  Snapshots: () => SnapshotsScreen,
  About: () => AboutScreen,
};
