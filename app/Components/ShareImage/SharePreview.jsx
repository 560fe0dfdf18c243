import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { capturePng } from '../../platform/capture';
import { shareFile } from '../../platform/share';
import { fileName } from '../../rules/fileName';
import { logAs, reportError } from '../../services/errors';
import { colors } from '../../theme/palette';
import { Button, IconButton, Inline, LiveText, Notice, Sheet } from '../Kit';

/** iOS draws a taller view as a blank image, and reports success. */
const TALLEST_PIXELS = 8192;

const TOO_TALL = 'This page is too tall for an image. Make the phone’s text smaller and try again.';
const NOT_DRAWN = 'Couldn’t make the image. Try again.';
const NOT_SHARED = 'Couldn’t open the share sheet. Check that the phone has free space, and try again.';

function Pager({ at, count, onChange }) {
  return (
    <Inline>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={at === 0}
        onPress={() => onChange(at - 1)}
      />
      <LiveText
        quietAtFirst
        kind="label"
        center
        style={styles.place}
      >{`Page ${at + 1} of ${count}`}</LiveText>
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={at === count - 1}
        onPress={() => onChange(at + 1)}
      />
    </Inline>
  );
}

/**
 * A sheet that shows exactly what will be shared, and shares it as a PNG named after `name`.
 * `pages` holds one element for each image. Children, such as switches, go above the preview and are never drawn.
 */
export function SharePreview({ title, name, pages, close, children }) {
  const page = useRef(null);
  const height = useRef(0);
  const [wanted, setWanted] = useState(0);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  const at = Math.min(wanted, pages.length - 1);
  const several = pages.length > 1;

  /** Resolves to what went wrong, if anything did. */
  async function drawAndShare() {
    if (height.current * PixelRatio.get() > TALLEST_PIXELS) return TOO_TALL;
    const uri = await capturePng(page.current).catch(logAs('drawing an image'));
    if (!uri) return NOT_DRAWN;
    const file = { name: fileName(name, several ? `-${at + 1}.png` : '.png'), mimeType: 'image/png', uri };
    return shareFile(file).then(
      () => null,
      (error) => {
        reportError(error, 'sharing an image');
        return NOT_SHARED;
      },
    );
  }

  async function share() {
    setBusy(true);
    setFailure(await drawAndShare());
    setBusy(false);
  }

  const footer = (
    <>
      <Notice danger text={failure} />
      {several ? <Pager at={at} count={pages.length} onChange={setWanted} /> : null}
      <Button
        large
        once
        tone="primary"
        icon="share-variant"
        title={several ? `Share page ${at + 1}` : 'Share image'}
        disabled={busy || pages.length === 0}
        onPress={share}
      />
    </>
  );

  return (
    <Sheet tall title={title} subtitle="This is what players will see." close={close} footer={footer}>
      {children}
      <View
        ref={page}
        testID="share-page"
        collapsable={false}
        onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
        style={styles.page}
      >
        {pages[at]}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 420, alignSelf: 'center', backgroundColor: colors.night },
  place: { flex: 1 },
});
