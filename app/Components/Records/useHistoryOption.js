import { useNavigation } from '@react-navigation/native';

/** Gives `optionFor(collection, id)`: the Menu option that opens a record's History. */
export function useHistoryOption() {
  const navigation = useNavigation();
  return (collection, id) => ({
    title: 'History',
    icon: 'history',
    onPress: () => navigation.navigate('History', { collection, id }),
  });
}
