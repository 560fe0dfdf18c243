import { BossEditorScreen } from './BossEditorScreen';
import { CharacterEditorScreen } from './CharacterEditorScreen';
import { GroupEditorScreen } from './GroupEditorScreen';
import { ItemEditorScreen } from './ItemEditorScreen';
import { ItemHolderScreen } from './ItemHolderScreen';
import { NoteEditorScreen } from './NoteEditorScreen';
import { PageEditorScreen } from './PageEditorScreen';
import { PartyEditorScreen } from './PartyEditorScreen';
import { SpellEditorScreen } from './SpellEditorScreen';

export const editorRoutes = {
  PartyEditor: () => PartyEditorScreen,
  CharacterEditor: () => CharacterEditorScreen,
  GroupEditor: () => GroupEditorScreen,
  BossEditor: () => BossEditorScreen,
  NoteEditor: () => NoteEditorScreen,
  PageEditor: () => PageEditorScreen,
  ItemEditor: () => ItemEditorScreen,
  SpellEditor: () => SpellEditorScreen,
  ItemHolder: () => ItemHolderScreen,
};
