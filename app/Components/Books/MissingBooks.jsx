import { useNavigation } from '@react-navigation/native';
import { useMissingBooks } from '../../hooks/library/useMissingBooks';
import { Notice } from '../Kit';

/** Names the books that a restore could not bring with it. Usually it is nothing. */
export function MissingBooks() {
  const navigation = useNavigation();
  const names = useMissingBooks().map(({ name }) => `“${name}”`);
  if (names.length === 0) return null;
  return (
    <Notice
      text={`Books are not in backups. Bring in again: ${names.join(', ')}.`}
      actions={[
        { title: 'Review', label: 'Review books', once: true, onPress: () => navigation.navigate('Books') },
      ]}
    />
  );
}
