import { useState } from 'react';
import { View } from 'react-native';
import { useRecord } from '../../hooks/useRecords';
import { isBlank, NOTE_SECTIONS } from '../../rules/notes';
import { paginate, sectionsToShare } from '../../rules/notes/pages';
import { Empty, Toggle } from '../Kit';
import { SharePreview } from '../ShareImage/SharePreview';
import { NotePage } from './NotePage';

/** Previews a note as images. The choice of sections is never kept, so plans start off every time. */
export function ShareNote({ note, close }) {
  const campaign = useRecord('campaigns', note.campaignId);
  const [keys, setKeys] = useState(() => sectionsToShare(note));
  const written = NOTE_SECTIONS.filter(({ key }) => !isBlank(note[key]));
  const pages = paginate(note, keys).map((parts, at, all) => (
    <NotePage
      key={at}
      campaignName={campaign.name}
      title={note.title}
      sessionDate={note.sessionDate}
      parts={parts}
      place={all.length > 1 && `${at + 1} of ${all.length}`}
    />
  ));

  return (
    <SharePreview title="Share as image" name={note.title} pages={pages} close={close}>
      <View>
        {written.map(({ key, title, secret }) => (
          <Toggle
            key={key}
            label={title}
            detail={secret && (keys.includes(key) ? 'Players will see your plans' : 'Kept from players')}
            value={keys.includes(key)}
            onChange={(on) => setKeys(on ? [...keys, key] : keys.filter((each) => each !== key))}
          />
        ))}
      </View>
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
