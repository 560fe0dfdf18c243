import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { capturePng } from '../../platform/capture';
import { shareFile, shareText } from '../../platform/share';
import { fileName } from '../../rules/fileName';
import { logAs, reportError } from '../../services/errors';
import { colors } from '../../theme/palette';
import { Button, IconButton, Inline, LiveText, Notice, Sheet } from '../Kit';
import { PAGE_WIDTH } from './useCardRoom';

/** iOS draws a taller view as a blank image, and reports success. */
const TALLEST_PIXELS = 8192;

const TOO_TALL = 'This page is too tall for an image. Make the phone’s text smaller and try again.';
const NOT_DRAWN = 'Couldn’t make the image. Try again.';
const NOT_SHARED = 'Couldn’t open the share sheet. Check that the phone has free space, and try again.';

const failureOf = (sharing) =>
  sharing.then(
    () => null,
    (error) => {
      reportError(error, 'sharing');
      return NOT_SHARED;
    },
  );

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
 * With `text`, the same can be shared as a message.
 */
export function SharePreview({ title, name, pages, text, close, children }) {
  const page = useRef(null);
  const scroll = useRef(null);
  const layout = useRef({ y: 0, height: 0 });
  const [wanted, setWanted] = useState(0);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  const at = Math.min(wanted, pages.length - 1);
  const several = pages.length > 1;

  /** Resolves to what went wrong, if anything did. */
  async function drawAndShare() {
    if (layout.current.height * PixelRatio.get() > TALLEST_PIXELS) return TOO_TALL;
    const uri = await capturePng(page.current).catch(logAs('drawing an image'));
    if (!uri) return NOT_DRAWN;
    const file = { name: fileName(name, several ? `-${at + 1}.png` : '.png'), mimeType: 'image/png', uri };
    return failureOf(shareFile(file));
  }

  const sendText = () => failureOf(shareText({ name: fileName(name, '.txt'), text }));

  async function share(send) {
    setBusy(true);
    setFailure(await send());
    setBusy(false);
  }

  function turnTo(number) {
    setWanted(number);
    scroll.current?.scrollTo({ y: layout.current.y, animated: false });
  }

  const idle = { large: true, once: true, disabled: busy || pages.length === 0 };

  const footer = (
    <>
      <Notice danger text={failure} />
      {several ? <Pager at={at} count={pages.length} onChange={turnTo} /> : null}
      <Inline>
        {text ? (
          <Button {...idle} title="As text" label="Share as text" onPress={() => share(sendText)} />
        ) : null}
        <Button
          {...idle}
          grow
          tone="primary"
          icon="share-variant"
          title={several ? `Share page ${at + 1}` : 'Share image'}
          onPress={() => share(drawAndShare)}
        />
      </Inline>
    </>
  );

  return (
    <Sheet
      tall
      title={title}
      subtitle="This is what players will see."
      close={close}
      footer={footer}
      scrollRef={scroll}
    >
      {children}
      <View
        ref={page}
        testID="share-page"
        collapsable={false}
        onLayout={({ nativeEvent }) => (layout.current = nativeEvent.layout)}
        style={styles.page}
      >
        {pages[at]}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center', backgroundColor: colors.night },
  place: { flex: 1 },
});
