import { CritTablesScreen } from './CritTablesScreen';
import { ReferenceScreen } from './ReferenceScreen';
import { ToolsHomeScreen } from './ToolsHomeScreen';

export const toolRoutes = {
  ToolsHome: () => ToolsHomeScreen,
  CritTables: () => CritTablesScreen,
  Reference: () => ReferenceScreen,
};
