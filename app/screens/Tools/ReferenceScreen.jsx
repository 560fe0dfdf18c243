import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Screen } from '../../Components/Kit';
import { Markdown } from '../../Components/Kit/Text/Markdown';
import { EditionChoice } from '../../Components/Settings/EditionChoice';
import { Accordion } from '../../Components/Tools/Accordion';
import { useEdition } from '../../hooks/useRecords';
import { referencePanels } from '../../rules/reference';

const ICONS = {
  conditions: 'tag-multiple',
  actions: 'sword-cross',
  cover: 'wall',
  resting: 'campfire',
  dying: 'skull',
  concentration: 'head-lightbulb',
  grappling: 'arm-flex',
  hiding: 'eye-off',
  light: 'candle',
  travel: 'map-marker-path',
  difficulty: 'target',
};

/** Takes `{ edition }`, and otherwise follows the default. A look at the other edition changes no setting. */
export function ReferenceScreen({ route }) {
  const current = useEdition(null, route.params?.edition);
  const [look, setLook] = useState(null);
  // The look ends on leaving the screen.
  useFocusEffect(useCallback(() => () => setLook(null), []));
  const edition = look ?? current;
  return (
    <Screen
      title="Reference"
      pinned={<EditionChoice label="Rules edition" value={edition} onChange={setLook} />}
    >
      {referencePanels(edition).map(({ id, title, body }) => (
        <Accordion key={id} icon={ICONS[id]} title={title}>
          <Markdown>{body}</Markdown>
        </Accordion>
      ))}
    </Screen>
  );
}
