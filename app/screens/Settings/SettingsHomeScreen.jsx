import { BackupSection } from '../../Components/Backup/BackupSection';
import { DeleteAllButton } from '../../Components/Backup/DeleteAllButton';
import { MissingBooks } from '../../Components/Books/MissingBooks';
import { EraseHistoryButton } from '../../Components/History/EraseHistoryButton';
import { Row, Screen, SectionHeader, Txt } from '../../Components/Kit';
import { EditionChoice } from '../../Components/Settings/EditionChoice';
import { useFeedback } from '../../hooks/useFeedback';
import { useSettings } from '../../hooks/useRecords';
import { changeSettings } from '../../services/settings';

export function SettingsHomeScreen({ navigation }) {
  const { defaultEdition } = useSettings();
  const { run } = useFeedback();
  return (
    <Screen title="Settings">
      <MissingBooks />
      <BackupSection />
      <SectionHeader title="Default edition" />
      <EditionChoice
        label="Default edition"
        value={defaultEdition}
        onChange={(edition) => run(changeSettings, { defaultEdition: edition })}
      />
      <Txt kind="small" color="muted">
        A campaign, a boss or a single Library entry can use the other edition.
      </Txt>
      <SectionHeader title="This app" />
      <Row
        chevron
        icon="information"
        title="About"
        detail="Version, privacy and credits"
        onPress={() => navigation.navigate('About')}
      />
      <EraseHistoryButton />
      <DeleteAllButton />
    </Screen>
  );
}
