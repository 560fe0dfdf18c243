import { useState } from 'react';
import { View } from 'react-native';
import { useRecord } from '../../hooks/useRecords';
import { toggledIn } from '../../rules/lists';
import { recapOf, recapPages, recapText, sharableSections, USUAL_CHOICE } from '../../rules/notes/recap';
import { Chip, Chips, Empty, Notice, Toggle } from '../Kit';
import { SharePreview } from '../ShareImage/SharePreview';
import { RecapPage } from './RecapPage';

/** Previews a note's recap, and shares it as images or as text. The choice is never kept, so each share starts safe. */
export function ShareNote({ note, close }) {
  const campaign = useRecord('campaigns', note.campaignId);
  const [keys, setKeys] = useState(USUAL_CHOICE.keys);
  const [described, setDescribed] = useState(USUAL_CHOICE.described);
  const written = sharableSections(note);
  const chosen = written.filter(({ key }) => keys.includes(key));
  const recap = recapOf(note, { keys, described });
  const pages = recapPages(recap).map((parts, at, all) => (
    <RecapPage
      key={at}
      campaignName={campaign.name}
      title={recap.title}
      sessionDate={recap.sessionDate}
      parts={parts}
      place={all.length > 1 && `${at + 1} of ${all.length}`}
    />
  ));
  const toggle = (key) => setKeys(toggledIn(keys, key));

  return (
    <SharePreview
      title="Share the recap"
      name={recap.title}
      pages={pages}
      text={recapText(recap, campaign.name)}
      close={close}
    >
      <View>
        <Chips>
          {written.map(({ key, title }) => (
            <Chip
              key={key}
              text={title}
              icon={keys.includes(key) ? 'check' : 'eye-off-outline'}
              selected={keys.includes(key)}
              onPress={() => toggle(key)}
            />
          ))}
        </Chips>
        {chosen.some(({ names }) => names) ? (
          <Toggle
            label="Describe NPCs and locations"
            detail={described ? 'All but their secrets' : 'Names alone'}
            value={described}
            onChange={setDescribed}
          />
        ) : null}
      </View>
      <Notice text={chosen.some(({ unshared }) => unshared) && 'Players will see your plans.'} />
      {pages.length === 0 ? (
        <Empty
          icon="image-off-outline"
          title="Nothing to share yet"
          text={written.length ? 'Switch on a section above.' : 'Write a summary or some key events first.'}
        />
      ) : null}
    </SharePreview>
  );
}
