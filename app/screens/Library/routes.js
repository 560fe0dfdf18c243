import { LibraryHomeScreen } from './LibraryHomeScreen';
import { RecordListScreen } from './RecordListScreen';

export const libraryRoutes = {
  LibraryHome: () => LibraryHomeScreen,
  RecordList: () => RecordListScreen,
};
