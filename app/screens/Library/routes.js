import { LibraryHomeScreen } from './LibraryHomeScreen';

export const libraryRoutes = {
  LibraryHome: () => LibraryHomeScreen,
};
