import { useEditor } from '../../hooks/useEditor';
import { useChildren, useRecord, useRecordStore } from '../../hooks/useRecords';
import { heldBy, holdersIn, MOST_HELD, withHeld } from '../../rules/items/holders';
import { linkKey } from '../../rules/kinds/link';
import { inSeatOrder } from '../../rules/party';
import { holdingForm } from '../../services/items';
import { campaignParty } from '../../services/parties';
import { Chip, Chips, Field, Frame, Inline, Stack, Stepper, Txt } from '../Kit';

/** Who holds how many of a campaign's item, and the game master's remark. Both save as they are typed. */
export function Holding({ link }) {
  const editor = useEditor(holdingForm, { id: linkKey(link) });
  const campaign = useRecord('campaigns', link.campaignId);
  const partyId = useRecordStore((_, app) => campaignParty(app, link.campaignId)?.id ?? '');
  const characters = inSeatOrder(useChildren('characters', partyId));
  const { holder } = editor.values;
  const setHeld = (name, qty) => editor.setField('holder', withHeld(holder, name, qty));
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
            selected={heldBy(holder, name) > 0}
            onPress={() => setHeld(name, heldBy(holder, name) ? 0 : 1)}
          />
        ))}
      </Chips>
      {holdersIn(holder).map(({ name, qty }, at) => (
        <Inline key={at}>
          <Stack grow>
            <Txt kind="name" lines={2}>
              {name}
            </Txt>
          </Stack>
          <Stepper
            label={`held by ${name}`}
            value={qty}
            max={MOST_HELD}
            onChange={(to) => setHeld(name, to)}
          />
        </Inline>
      ))}
      <Field
        label="Private remark"
        hint="Neither of these appears on a shared card."
        multiline
        {...editor.field('remark')}
      />
    </Frame>
  );
}
