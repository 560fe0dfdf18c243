import { BooksScreen } from './BooksScreen';
import { BringInScreen } from './BringInScreen';
import { ItemDetailScreen } from './ItemDetailScreen';
import { ItemListScreen } from './ItemListScreen';
import { LibraryHomeScreen } from './LibraryHomeScreen';
import { MonsterListScreen } from './MonsterListScreen';
import { RecordListScreen } from './RecordListScreen';
import { SearchScreen } from './SearchScreen';
import { SpellDetailScreen } from './SpellDetailScreen';
import { SpellListScreen } from './SpellListScreen';
import { StatBlockScreen } from './StatBlockScreen';

export const libraryRoutes = {
  LibraryHome: () => LibraryHomeScreen,
  Search: () => SearchScreen,
  MonsterList: () => MonsterListScreen,
  StatBlock: () => StatBlockScreen,
  SpellList: () => SpellListScreen,
  SpellDetail: () => SpellDetailScreen,
  ItemList: () => ItemListScreen,
  ItemDetail: () => ItemDetailScreen,
  RecordList: () => RecordListScreen,
  BringIn: () => BringInScreen,
  Books: () => BooksScreen,
};
