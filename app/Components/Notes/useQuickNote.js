import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { byName } from '../../rules/text';
import { Menu } from '../Kit';
import { QuickNote } from './QuickNote';

/** Gives `quickNote(campaignId)`. With no campaign, as in a fight begun outside any, it asks which if there are several. */
export function useQuickNote() {
  const { records } = useApp();
  const { open, toast } = useFeedback();
  const write = (campaignId) => open(QuickNote, { campaignId });
  return (campaignId) => {
    const campaigns = records.all('campaigns');
    if (campaignId || campaigns.length === 1) return write(campaignId ?? campaigns[0].id);
    if (campaigns.length === 0) return toast('A note belongs to a campaign. Make one in Campaigns first.');
    const options = byName(campaigns).map(({ id, name }) => ({ title: name, onPress: () => write(id) }));
    return open(Menu, { title: 'A note for which campaign?', options });
  };
}
