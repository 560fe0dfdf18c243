/** The app's one connection. Its file sits where the system backup looks. */
export { openDatabaseAsync as openDatabase } from 'expo-sqlite';
