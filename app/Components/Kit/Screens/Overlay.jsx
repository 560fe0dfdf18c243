import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp, useStore } from '../../../hooks/useApp';
import { useBack } from '../../../hooks/useBack';
import { covered, rememberFocus } from '../../../platform/ui/covered';
import { AboveKeyboard, useKeyboardShown } from '../../../platform/ui/keyboard';
import { createOverlayStore } from '../../../store/overlayStore';
import { COLUMN, DISPLAY_GROWTH, GAP, GUTTER, RADIUS } from '../../../theme/metrics';
import { motionIsReduced } from '../../../theme/motion';
import { colors, frames } from '../../../theme/palette';
import { IconButton } from '../Button';
import { ErrorBoundary } from './ErrorBoundary';
import { Scroll } from './Screen';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { useHeight } from './useHeight';

const WHILE_OPENING = createOverlayStore();

/**
 * Draws dialogs and sheets over the app. They are plain views, not native modals,
 * so one can follow another, and a share sheet can follow one, on every platform.
 *
 * It is also the one place that makes room for the keyboard, so every footer stays above it.
 */
export function OverlayHost({ children }) {
  const overlays = useStore(useApp()?.singleton(createOverlayStore) ?? WHILE_OPENING);
  return (
    <AboveKeyboard style={styles.fill}>
      <View style={styles.fill}>
        {/* If it could be flattened, each change of aria-hidden would move every native view inside it. */}
        <View collapsable={false} style={styles.fill} {...covered(overlays.length > 0)}>
          {children}
        </View>
        {overlays.map(({ key, Component, props, close }, at) => (
          <View
            key={key}
            collapsable={false}
            style={StyleSheet.absoluteFill}
            {...covered(at < overlays.length - 1)}
          >
            <ErrorBoundary onLeave={close}>
              <Component {...props} close={close} />
            </ErrorBoundary>
          </View>
        ))}
      </View>
    </AboveKeyboard>
  );
}

const SETTLE_MS = 300;

/** `margin` is the least room between the status bar and the children. */
function Scrim({ title, close, margin = GAP, style, children }) {
  const [dismiss] = useState(() => () => close());
  const [openedAt] = useState(() => {
    Keyboard.dismiss();
    return performance.now();
  });
  const [restoreFocus] = useState(rememberFocus);
  useEffect(() => restoreFocus, [restoreFocus]);
  useBack(dismiss);
  const { top } = useSafeAreaInsets();
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.scrim}>
      {/* The second half of the double tap that opened this must not close it. */}
      <Tap
        label="Dismiss"
        style={StyleSheet.absoluteFill}
        onPress={() => performance.now() - openedAt > SETTLE_MS && dismiss()}
      />
      <View style={[styles.place, { paddingTop: top + margin }, style]}>{children}</View>
    </View>
  );
}

const DIALOG_MARGIN = 20;
const GROW_IN = { animationName: { from: { transform: [{ scale: 0.92 }] } }, animationDuration: 120 };

/** A question in the middle of the screen, with its buttons in `footer`. */
export function Dialog({ title, close, footer, children }) {
  const [footerHeight, measureFooter] = useHeight();
  return (
    <Scrim title={title} close={close} margin={DIALOG_MARGIN + GAP} style={styles.middle}>
      <Animated.View style={[styles.dialog, !motionIsReduced() && GROW_IN]}>
        <View style={styles.plaque}>
          <Txt kind="heading" role="heading" center lines={3} maxFontSizeMultiplier={DISPLAY_GROWTH}>
            {title}
          </Txt>
        </View>
        <Scroll style={styles.shrink} clearance={footerHeight + DIALOG_MARGIN}>
          {children}
        </Scroll>
        <View style={styles.footer} onLayout={measureFooter}>
          {footer}
        </View>
      </Animated.View>
    </Scrim>
  );
}

/** A panel from the bottom edge. `tall` fills the height, as a List (with `scroll={false}`) needs. */
export function Sheet({
  title,
  subtitle,
  close,
  actions,
  pinned,
  footer,
  tall,
  scroll = true,
  scrollRef,
  children,
}) {
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardShown();
  const [footerHeight, measureFooter] = useHeight();
  return (
    <Scrim title={title} close={close}>
      <View style={[styles.sheet, tall && styles.fill, !typing && { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Txt kind="heading" role="heading" lines={3} maxFontSizeMultiplier={DISPLAY_GROWTH}>
              {title}
            </Txt>
            {subtitle ? (
              <Txt kind="small" color="muted" lines={3} maxFontSizeMultiplier={DISPLAY_GROWTH}>
                {subtitle}
              </Txt>
            ) : null}
          </View>
          {actions}
          <IconButton icon="close" label="Close" onPress={close} />
        </View>
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        {scroll ? (
          <Scroll ref={scrollRef} style={!tall && styles.shrink} clearance={footer ? footerHeight : 0}>
            {children}
          </Scroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer} onLayout={scroll ? measureFooter : undefined}>
            {footer}
          </View>
        ) : null}
      </View>
    </Scrim>
  );
}

/** The look of anything that rises from the bottom edge. */
export const raisedPanel = {
  backgroundColor: colors.panel,
  borderTopLeftRadius: RADIUS.sheet,
  borderTopRightRadius: RADIUS.sheet,
  borderTopWidth: 2,
  borderColor: frames.ally.lit,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexGrow: 0, flexShrink: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  middle: { justifyContent: 'center', padding: DIALOG_MARGIN },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
    borderColor: frames.ally.lit,
    backgroundColor: colors.panel,
  },
  plaque: {
    alignSelf: 'center',
    maxWidth: '90%',
    marginTop: -18,
    marginBottom: GAP,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: frames.ally.lit,
    backgroundColor: colors.night,
  },
  sheet: { ...raisedPanel, width: '100%', maxWidth: COLUMN, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: GUTTER + 2,
    paddingRight: 4,
    paddingVertical: 6,
  },
  titles: { flex: 1, paddingTop: 4 },
  pinned: { paddingHorizontal: GUTTER, paddingBottom: 4, gap: 4 },
  footer: { padding: GUTTER, paddingTop: 4, gap: GAP },
});
