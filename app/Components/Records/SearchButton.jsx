import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../Kit';

/** Opens the one search for a campaign. A fight also gives its `edition`, and `inFight`. */
export function SearchButton({ campaignId, edition, inFight }) {
  const navigation = useNavigation();
  return (
    <IconButton
      once
      icon="magnify"
      label="Search"
      onPress={() => navigation.navigate('Search', { campaignId, edition, inFight })}
    />
  );
}
