import { CritTablesScreen } from './CritTablesScreen';
import { DiceScreen } from './DiceScreen';
import { MusicScreen } from './MusicScreen';
import { ReferenceScreen } from './ReferenceScreen';
import { ToolsHomeScreen } from './ToolsHomeScreen';

export const toolRoutes = {
  ToolsHome: () => ToolsHomeScreen,
  CritTables: () => CritTablesScreen,
  Dice: () => DiceScreen,
  Reference: () => ReferenceScreen,
  Music: () => MusicScreen,
};
