import { openDatabaseAsync } from 'expo-sqlite';

const FILE = 'toolkit.db';

/** The app's one connection. Its file sits where the system backup looks. */
export const openDatabase = () => openDatabaseAsync(FILE);
