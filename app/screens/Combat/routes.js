import { PartyEditorScreen } from './PartyEditorScreen';
import { FightScreen } from './FightScreen';

export const combatRoutes = {
  Fight: () => FightScreen,
  PartyEditor: () => PartyEditorScreen,
};
