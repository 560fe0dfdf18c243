import { useNavigation } from '@react-navigation/native';
import { readClipboard } from '../../platform/clipboard';
import { useBackupActions } from '../Backup/useBackupActions';
import { Button, Inline, Notice, Row, Screen, Txt, Well } from '../Kit';

const FORMATS = [
  ['skull', 'Stat blocks', 'Copied from a PDF, a web page, Homebrewery or GM Binder. One or many.'],
  ['notebook', 'Notes', 'Markdown or text files, or a zipped vault.'],
  ['xml', 'Fight Club 5, Game Master 5', 'A compendium, a campaign or characters, as XML.'],
  ['code-json', 'Improved Initiative', 'An export, with its monsters, spells, party and encounters.'],
  ['code-json', '5etools', 'Homebrew monsters, spells and items, as JSON.'],
];

/** The two ways in, and what they can read. */
export function BringInStart({ failure, store }) {
  const navigation = useNavigation();
  const { previewFile } = useBackupActions();
  async function importBackup() {
    if (!(await previewFile())) return;
    store.startOver();
    navigation.navigate('Settings', { screen: 'ImportBackup', initial: false });
  }
  const actions = failure?.isBackup ? [{ title: 'Import backup', once: true, onPress: importBackup }] : [];
  return (
    <Screen
      title="Bring in"
      pinned={failure && <Notice danger text={failure.text} actions={actions} />}
      footer={
        <Inline>
          <Button large once grow={2} title="Paste" onPress={() => store.paste(readClipboard)} />
          <Button large once grow={3} tone="primary" title="Choose files" onPress={store.chooseFiles} />
        </Inline>
      }
    >
      <Txt color="muted">You see what was found before anything is added.</Txt>
      <Well>
        {FORMATS.map(([icon, title, detail]) => (
          <Row key={title} icon={icon} title={title} detail={detail} detailLines={0} />
        ))}
      </Well>
    </Screen>
  );
}
