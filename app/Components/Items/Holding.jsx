import { useEditor } from '../../hooks/useEditor';
import { useChildren, useRecord, useRecordStore } from '../../hooks/useRecords';
import { linkKey } from '../../rules/kinds/link';
import { inSeatOrder } from '../../rules/party';
import { holdingForm } from '../../services/items';
import { campaignParty } from '../../services/parties';
import { Chip, Chips, Field, Frame, Txt } from '../Kit';

/** Who holds a campaign's item, and the game master's remark. Both save as they are typed. */
export function Holding({ link }) {
  const editor = useEditor(holdingForm, { id: linkKey(link) });
  const campaign = useRecord('campaigns', link.campaignId);
  const partyId = useRecordStore((_, app) => campaignParty(app, link.campaignId)?.id ?? '');
  const characters = inSeatOrder(useChildren('characters', partyId));
  const { holder } = editor.values;
  return (
    <Frame padded>
      <Txt kind="name" role="heading" lines={2}>{`In ${campaign.name}`}</Txt>
      <Field label="Held by" autoCapitalize="words" {...editor.field('holder')} />
      <Chips>
        {characters.map(({ id, name }) => (
          <Chip
            key={id}
            text={name}
            label={`Held by ${name}`}
            selected={holder === name}
            onPress={() => editor.setField('holder', holder === name ? '' : name)}
          />
        ))}
      </Chips>
      <Field
        label="Private remark"
        hint="Neither of these appears on a shared card."
        multiline
        {...editor.field('remark')}
      />
    </Frame>
  );
}
