import { useState } from 'react';
import { checkHealing } from '../../rules/party/characterForms';
import { describeHealth, isWounded } from '../../rules/party';
import { Button, Inline, NumberField, Sheet, Stack, Txt } from '../Kit';

/** Resolves to the healing typed for each wounded character, by id. */
export function ShortRestSheet({ characters, close }) {
  const wounded = characters.filter((character) => !character.dead && isWounded(character));
  const [typed, setTyped] = useState({});
  const { value, errors } = checkHealing(typed);
  const healing = value && Object.values(value).some(Boolean);
  const footer = (
    <Button large once tone="primary" title="Rest" disabled={!healing} onPress={() => close(value)} />
  );
  return (
    <Sheet title="Short rest" subtitle="Type what each one’s Hit Dice gave" close={close} footer={footer}>
      {wounded.map((character) => (
        <Inline key={character.id}>
          <Stack grow>
            <Txt kind="name">{character.name}</Txt>
            <Txt kind="small" color="muted">
              {describeHealth(character)}
            </Txt>
          </Stack>
          <NumberField
            grow={0.6}
            name={`Healing for ${character.name}`}
            placeholder="0"
            value={typed[character.id] ?? ''}
            error={errors?.[character.id]}
            onChangeText={(text) => setTyped((all) => ({ ...all, [character.id]: text }))}
          />
        </Inline>
      ))}
      {wounded.length ? null : <Txt>Nobody is wounded.</Txt>}
    </Sheet>
  );
}
