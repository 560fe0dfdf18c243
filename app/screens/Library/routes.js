import { ItemDetailScreen } from './ItemDetailScreen';
import { ItemListScreen } from './ItemListScreen';
import { LibraryHomeScreen } from './LibraryHomeScreen';
import { MonsterListScreen } from './MonsterListScreen';
import { RecordListScreen } from './RecordListScreen';
import { StatBlockScreen } from './StatBlockScreen';

export const libraryRoutes = {
  LibraryHome: () => LibraryHomeScreen,
  MonsterList: () => MonsterListScreen,
  StatBlock: () => StatBlockScreen,
  ItemList: () => ItemListScreen,
  ItemDetail: () => ItemDetailScreen,
  RecordList: () => RecordListScreen,
};
