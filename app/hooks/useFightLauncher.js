import { useNavigation } from '@react-navigation/native';

/** `start({ campaignId, partyId, groupId, bossId })` and `resume(encounterId)` both lead to the Combat tab. */
export function useFightLauncher() {
  const navigation = useNavigation();
  const show = () => navigation.navigate('Combat', { screen: 'Fight', pop: true });
  return { start: show, resume: show };
}
