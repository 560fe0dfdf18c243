import fontNotices from '../../../assets/data/fontNotices.json';
import soundfontNotice from '../../../assets/data/soundfontNotice.json';
import manifest from '../../../package.json';
import { Frame, Notice, Screen, SectionHeader, Txt } from '../../Components/Kit';
import { ErrorLogSection } from '../../Components/Settings/ErrorLogSection';
import { Accordion } from '../../Components/Tools/Accordion';
import { useApp } from '../../hooks/useApp';
import { useLoaded } from '../../hooks/useLoaded';

const drawNotice = ({ title, text }) => (
  <Accordion key={title} title={title}>
    <Txt kind="small" selectable>
      {text}
    </Txt>
  </Accordion>
);

export function AboutScreen() {
  const { library } = useApp();
  const content = useLoaded(library.loadAttribution);
  return (
    <Screen title="About">
      <Frame tone="wood" padded>
        <Txt kind="heading">Dungeon Master Toolkit</Txt>
        <Txt kind="small" color="gold">{`Version ${manifest.version}`}</Txt>
        <Txt>
          This app is unofficial. It is not affiliated with, endorsed by or sponsored by any game publisher.
        </Txt>
      </Frame>

      <SectionHeader title="Your data" />
      <Frame padded>
        <Txt kind="name">What stays on this device</Txt>
        <Txt color="muted">
          Everything that you make. The app has no account and never uses the network. It hands over a file or
          an image only when you export or share one, or choose a folder for copies.
        </Txt>
      </Frame>
      <Frame padded>
        <Txt kind="name">What the system backup copies</Txt>
        <Txt color="muted">
          If your phone’s own backup is on, it copies this app’s data to your Apple or Google account:
          campaigns, parties, groups, bosses, notes, fights and settings. The app can’t tell whether that has
          happened, so export a backup before you change phones.
        </Txt>
      </Frame>

      <ErrorLogSection version={manifest.version} />

      <SectionHeader title="Game content" />
      <Notice
        danger
        text={content.error && 'The attributions could not be loaded. Restart the app to try again.'}
      />
      {content.value?.map(drawNotice)}

      <SectionHeader title="Type, icons and sound" />
      {[...fontNotices, soundfontNotice].map(drawNotice)}
    </Screen>
  );
}
