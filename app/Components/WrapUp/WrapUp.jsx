import { useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordStore } from '../../hooks/useRecords';
import { Refusal } from '../../rules/refusal';
import { readInteger } from '../../rules/text';
import { firstChoices, workOutRewards } from '../../rules/wrapUp/rewards';
import { lootIn, unwrapping, wrapUp } from '../../services/wrapUp';
import { Button, Frame, Prompt, Screen, Txt } from '../Kit';
import { Advancement } from './Advancement';
import { Foes } from './Foes';
import { Loot } from './Loot';
import { ShareRecap, useNoteOf, Wrapped } from './Wrapped';

/** Loot that was found beside the groups'. Gold in it adds to any that was typed. */
const withFound = (choices, { gold, things }) => ({
  ...choices,
  found: { gold: choices.found.gold + gold, things: [...choices.found.things, ...things] },
  typedGold:
    gold && choices.typedGold !== null
      ? String((readInteger(choices.typedGold) || 0) + gold)
      : choices.typedGold,
});

/** The screen that wraps up a `night`: foes, XP or a level, loot and gold, all added to its note. Children go first. */
export function WrapUp({ night, children, ...screen }) {
  const app = useApp();
  const { open, run, undoChanges } = useFeedback();
  const [choices, setChoices] = useState(() => firstChoices(night));
  const [awarded, setAwarded] = useState(null);
  const [busy, setBusy] = useState(false);
  const note = useNoteOf(night);
  const rewards = workOutRewards(night, choices);
  const { campaignId, fights, characters } = night;
  // Another tab may wrap a fight up while this one waits.
  const wrappedElsewhere = useRecordStore((records) =>
    fights.map(({ encounter }) => records.get('encounters', encounter.id)).find((each) => each?.wrappedUp),
  );

  if (awarded) {
    const takeItBack = async () => (await undoChanges(unwrapping(app, night, awarded))) && setAwarded(null);
    return <Wrapped {...screen} night={night} text={awarded.text} onUndo={takeItBack} />;
  }
  const wrapped =
    fights.find(({ encounter }) => encounter.wrappedUp)?.encounter ?? (!busy && wrappedElsewhere);
  if (wrapped) return <Wrapped {...screen} night={night} text={wrapped.noted} />;

  const change = (fields) => setChoices((now) => ({ ...now, ...fields }));
  const setIn = (list) => (key, value) =>
    setChoices((now) => ({ ...now, [list]: { ...now[list], [key]: value } }));

  async function readFound(text) {
    const found = await lootIn(app, campaignId, text);
    if (!found.gold && !found.things.length) throw new Refusal('Type an item, or an amount such as 50 gp.');
    setChoices((now) => withFound(now, found));
  }
  const addLoot = () =>
    open(Prompt, {
      title: 'Add loot',
      label: 'What they found',
      placeholder: '2 Potions of Healing',
      confirm: 'Add',
      submit: readFound,
    });

  async function award() {
    setBusy(true);
    const undo = await run(wrapUp, night, rewards);
    setBusy(false);
    if (undo) setAwarded({ undo, text: rewards.text });
  }

  const footer =
    !rewards.text && note ? (
      <ShareRecap note={note} tone="primary" grow={false} />
    ) : (
      <Button
        large
        once
        tone="primary"
        icon="check-bold"
        title={campaignId ? 'Award and add to note' : 'Award'}
        disabled={busy || !rewards.text || Object.values(rewards.errors).some(Boolean)}
        onPress={award}
      />
    );

  return (
    <Screen {...screen} footer={footer}>
      {children}
      {fights.map((fight, at) => (
        <Foes
          key={fight.encounter.id}
          fight={fight}
          summary={rewards.summaries[at]}
          choices={choices}
          onTick={setIn('foes')}
        />
      ))}
      {characters.length ? (
        <Advancement
          characters={characters}
          rewards={rewards}
          typedXp={choices.typedXp}
          onChange={change}
          onShare={setIn('sharers')}
        />
      ) : null}
      <Loot
        night={night}
        rewards={rewards}
        typedGold={choices.typedGold}
        onChange={change}
        onTake={setIn('taken')}
        onGive={setIn('holders')}
        onAdd={addLoot}
      />
      {rewards.text ? (
        <Frame tone="wood" padded>
          <Txt kind="small" color="gold">
            {campaignId ? 'For the note' : 'In short'}
          </Txt>
          <Txt>{rewards.text}</Txt>
        </Frame>
      ) : null}
    </Screen>
  );
}
