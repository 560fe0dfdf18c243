import { SettingsHomeScreen } from './SettingsHomeScreen';

export const settingsRoutes = {
  SettingsHome: () => SettingsHomeScreen,
};
