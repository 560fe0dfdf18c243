import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradientStyle } from '../../../platform/ui/gradientStyle';
import { FieldScroll } from '../../../platform/ui/keyboard';
import { COLUMN, DISPLAY_GROWTH, GAP, GUTTER, LARGE_BUTTON, ScaleContext } from '../../../theme/metrics';
import { backdrop, colors } from '../../../theme/palette';
import { IconButton } from '../Button';
import { Toast } from './Toast';
import { Txt } from '../Txt';
import { UnsavedWarning } from './UnsavedWarning';
import { useHeight } from './useHeight';

/** The height of a footer with a row of large buttons. */
const USUAL_FOOTER = LARGE_BUTTON + 2 * GAP;

/** A longer title is set smaller. `squeezed` is for a small phone's header with both Back and actions. */
function titleKind({ length }, squeezed) {
  const room = squeezed ? 13 : 16;
  if (length <= room) return 'title';
  return length <= room * 1.3 ? 'heading' : 'name';
}

/** The night sky behind everything, with a column that is clear of the notch. */
export function Backdrop({ wide, children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.sky}>
      <View
        style={[
          styles.column,
          wide && styles.wide,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

/** Scrolls, and keeps the cursor clear of the keyboard. `clearance` is the height of a footer under it. */
export const Scroll = (scroll) => (
  <FieldScroll
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    contentContainerStyle={styles.content}
    {...scroll}
  />
);

/**
 * A screen: a header with Back and `actions`, a `pinned` part that does not scroll, the children,
 * and a `footer` under the thumb. With `scroll={false}` the children fill the space, as a List needs.
 * `panel` is a footer that runs from edge to edge. `wide` makes room for two columns on a tablet.
 */
export function Screen({
  title,
  subtitle,
  actions,
  pinned,
  footer,
  panel,
  wide,
  scroll = true,
  scrollRef,
  children,
}) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [pushed] = useState(() => navigation.getState().routes[0].key !== key);
  const [footerHeight, measureFooter] = useHeight(USUAL_FOOTER);
  const squeezed = useContext(ScaleContext) < 1 && pushed && Boolean(actions);
  const kind = titleKind(title ?? '', squeezed);
  return (
    <Backdrop wide={wide}>
      <View style={[styles.header, pushed && styles.pushed]}>
        {pushed ? (
          <IconButton icon="chevron-left" size={30} label="Back" onPress={navigation.goBack} />
        ) : null}
        <View style={styles.titles}>
          <Txt
            kind={kind}
            role="heading"
            lines={kind !== 'title' || !subtitle ? 2 : 1}
            maxFontSizeMultiplier={DISPLAY_GROWTH}
          >
            {title}
          </Txt>
          {subtitle ? (
            <Txt kind="small" color="muted" lines={2} maxFontSizeMultiplier={DISPLAY_GROWTH}>
              {subtitle}
            </Txt>
          ) : null}
        </View>
        {actions}
      </View>
      <UnsavedWarning style={styles.pinned} />
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      {scroll ? (
        <Scroll ref={scrollRef} style={styles.fill} clearance={footer ? footerHeight : 0}>
          {children}
        </Scroll>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <Toast />
      {footer ? (
        <View style={styles.footer} onLayout={scroll ? measureFooter : undefined}>
          {footer}
        </View>
      ) : null}
      {panel}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, backgroundColor: colors.night, ...gradientStyle(backdrop) },
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  wide: { maxWidth: 2 * COLUMN },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 60, paddingHorizontal: GUTTER },
  pushed: { paddingLeft: 2 },
  titles: { flex: 1, paddingVertical: 5 },
  pinned: { paddingHorizontal: GUTTER, paddingBottom: 4, gap: 6 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 20, gap: GAP },
  footer: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: GAP },
});
