import { useEffect } from 'react';
import { Button, Frame, IconButton, Screen, Secret } from '../../Components/Kit';
import { NoteText } from '../../Components/Notes/NoteText';
import { FightsAs } from '../../Components/Pages/FightsAs';
import { Mentions } from '../../Components/Pages/Mentions';
import { PAGE_LOOKS } from '../../services/kinds/pageLooks';
import { usePageActions } from '../../Components/Pages/usePageActions';
import { useLeaveIfGone } from '../../hooks/useLeave';
import { useNames } from '../../hooks/useNames';
import { aboutOf, handleOf, otherNamesOf } from '../../rules/notes/names/directory';
import { capitalised, dotted } from '../../rules/text';

function Page({ campaignId, directory, page, words }) {
  const { edit, showMenu } = usePageActions(campaignId, directory, page);
  const { name, record } = page;
  const about = aboutOf(directory, page);
  const others = otherNamesOf(page).join(', ');
  const text = { campaignId, ownId: page.id, words };

  const footer = <Button large once tone="primary" icon="pencil" title="Edit" onPress={edit} />;

  return (
    <Screen
      title={name}
      subtitle={dotted(capitalised(PAGE_LOOKS[page.field].noun), others && `also ${others}`)}
      actions={<IconButton icon="dots-vertical" label={`More for ${name}`} onPress={showMenu} />}
      scroll={false}
      footer={footer}
    >
      <Mentions page={page} directory={directory}>
        {about ? (
          <Frame tone="wood" padded>
            <NoteText {...text} text={about} />
          </Frame>
        ) : null}
        {record?.secret.trim() ? (
          <Secret>
            <NoteText {...text} text={record.secret} />
          </Secret>
        ) : null}
        {record?.monsterId || record?.bossId ? <FightsAs record={record} /> : null}
      </Mentions>
    </Screen>
  );
}

/** The page of an NPC or a place. Its `id` is a stored page's, or a handle. */
export function PageScreen({ navigation, route: { params } }) {
  const { id, campaignId, words, handle } = params;
  const directory = useNames(campaignId);
  const page = directory && (directory.pageAt(id) ?? directory.pageAt(handle));
  useLeaveIfGone(Boolean(directory) && !page);
  // If its record is deleted or merged away, the name may still lead somewhere.
  const latest = page && handleOf(page.field, page.name);
  useEffect(() => {
    if (latest && latest !== id) navigation.setParams({ handle: latest });
  }, [navigation, latest, id]);
  return page ? <Page campaignId={campaignId} directory={directory} page={page} words={words} /> : <Screen />;
}
