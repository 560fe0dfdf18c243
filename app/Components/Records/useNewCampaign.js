import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { createCampaign } from '../../services/campaigns';
import { Prompt } from '../Kit';

/** Asks for a name and makes the campaign. Resolves to its id, or to undefined on Cancel. */
export function useNewCampaign() {
  const app = useApp();
  const { open } = useFeedback();
  return () =>
    open(Prompt, {
      title: 'New campaign',
      label: 'Campaign name',
      autoCapitalize: 'words',
      confirm: 'Create',
      submit: (name) => createCampaign(app, name),
    });
}
