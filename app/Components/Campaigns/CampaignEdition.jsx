import { useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { useRecord, useSettings } from '../../hooks/useRecords';
import { setCampaignEdition } from '../../services/campaigns';
import { reportError } from '../../services/errors';
import { Button, Dialog, FieldError, Txt } from '../Kit';
import { EditionChoice } from '../Settings/EditionChoice';

/** The dialog that sets a campaign's edition override. */
export function CampaignEdition({ id, close }) {
  const app = useApp();
  const campaign = useRecord('campaigns', id);
  const { defaultEdition } = useSettings();
  const [failure, setFailure] = useState(null);
  const choose = (edition) =>
    setCampaignEdition(app, id, edition).then(
      () => setFailure(null),
      (error) => setFailure(reportError(error, 'setting an edition')),
    );
  return (
    <Dialog title="Rules edition" close={close} footer={<Button title="Done" once onPress={close} />}>
      <EditionChoice inherit="Default" value={campaign.editionOverride} onChange={choose} />
      <FieldError error={failure} />
      <Txt kind="small" color="muted" center>
        Monsters, items and new fights in this campaign follow it. The default, in Settings, is{' '}
        {defaultEdition}.
      </Txt>
    </Dialog>
  );
}
