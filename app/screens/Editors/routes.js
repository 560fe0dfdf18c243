import { BossEditorScreen } from './BossEditorScreen';
import { GroupEditorScreen } from './GroupEditorScreen';
import { ItemEditorScreen } from './ItemEditorScreen';
import { ItemHolderScreen } from './ItemHolderScreen';
import { NoteEditorScreen } from './NoteEditorScreen';
import { PartyEditorScreen } from './PartyEditorScreen';

export const editorRoutes = {
  PartyEditor: () => PartyEditorScreen,
  GroupEditor: () => GroupEditorScreen,
  BossEditor: () => BossEditorScreen,
  NoteEditor: () => NoteEditorScreen,
  ItemEditor: () => ItemEditorScreen,
  ItemHolder: () => ItemHolderScreen,
};
