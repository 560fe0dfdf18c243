import { AboutScreen } from './AboutScreen';
import { HistoryScreen } from './HistoryScreen';
import { ImportBackupScreen } from './ImportBackupScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { SettingsHomeScreen } from './SettingsHomeScreen';
import { SnapshotsScreen } from './SnapshotsScreen';

export const settingsRoutes = {
  SettingsHome: () => SettingsHomeScreen,
  ImportBackup: () => ImportBackupScreen,
  Snapshots: () => SnapshotsScreen,
  History: () => HistoryScreen,
  RecentlyDeleted: () => RecentlyDeletedScreen,
  About: () => AboutScreen,
};
