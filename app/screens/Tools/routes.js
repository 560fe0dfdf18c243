import { CritTablesScreen } from './CritTablesScreen';
import { MusicScreen } from './MusicScreen';
import { ReferenceScreen } from './ReferenceScreen';
import { ToolsHomeScreen } from './ToolsHomeScreen';

export const toolRoutes = {
  ToolsHome: () => ToolsHomeScreen,
  CritTables: () => CritTablesScreen,
  Reference: () => ReferenceScreen,
  Music: () => MusicScreen,
};
