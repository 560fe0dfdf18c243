import { FightListScreen } from './FightListScreen';
import { FightScreen } from './FightScreen';
import { FightSummaryScreen } from './FightSummaryScreen';

export const combatRoutes = {
  Fight: () => FightScreen,
  FightList: () => FightListScreen,
  FightSummary: () => FightSummaryScreen,
};
