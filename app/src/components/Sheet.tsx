import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalTurn } from '@/lib/useModalTurn';
import { useTimeout } from '@/lib/useTimeout';
import { makeStyles, radius, size, space, timing } from '@/theme';
import { Beside } from './Beside';
import { Text } from './Text';

interface Props {
  open: boolean;
  /** The user swiped down, tapped outside, pressed Back or Escape, or went to another screen. */
  onClose: () => void;
  /** The sheet has finished sliding in. */
  onShown?: () => void;
  title: string;
  accessory?: ReactNode;
  children?: ReactNode;
  /** Follows the content, so that nobody reaches the buttons without passing what they decide. */
  footer?: ReactNode;
  /** Ignores a swipe or a tap outside, which may be a slip. */
  locked?: boolean;
}

export const InsideSheet = createContext(false);

export function Sheet(props: Props) {
  // What was last open stays on screen while it slides out, even if its data is already gone.
  const [shown, setShown] = useState<Props | null>(null);
  // A panel caught while sliding out would never report being shown, so each opening gets its own.
  const [opening, setOpening] = useState(0);
  if (props.open && !shown?.open) setOpening(opening + 1);
  if (props.open && shown !== props) setShown(props);
  if (!props.open && shown?.open) setShown({ ...shown, open: false });
  useTimeout(shown && !props.open, timing.settle.duration, () => setShown(null));
  const hasTurn = useModalTurn(shown !== null);
  if (!shown || !hasTurn) return null;
  return (
    // The platform's modal brings Back, Escape and a focus trap, and hides the screen from readers.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={shown.title}
      onRequestClose={props.onClose}
    >
      <InsideSheet value>
        <Panel key={opening} {...shown} />
      </InsideSheet>
    </Modal>
  );
}

function Panel({ open, onClose, onShown, title, accessory, children, footer, locked }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));

  useEffect(() => {
    if (!open) sheet.current?.close();
  }, [open]);

  // A notification or link can lead elsewhere while the screen that opened the sheet stays mounted.
  const pathname = usePathname();
  const [openedAt] = useState(pathname);
  useEffect(() => {
    if (open && pathname !== openedAt) onClose();
  }, [open, pathname, openedAt, onClose]);

  return (
    <GestureHandlerRootView
      // Left to React Native, this view would be flattened away, and VoiceOver's escape with it.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[styles.root, !open && styles.leaving]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={locked}
          onPress={() => onClose()}
          style={styles.root}
        />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        animatedIndex={index}
        animationConfigs={timing.settle}
        enablePanDownToClose={!locked}
        enableOverDrag={false}
        // Leaves no spare height below the sheet, which a browser would scroll into view.
        overDragResistanceFactor={0}
        topInset={insets.top}
        // The library can't move a sheet to the very top, as turning the phone may call for.
        maxDynamicContentSize={height - insets.top - space.xl}
        keyboardBlurBehavior="restore"
        onChange={(position) => open && (position < 0 ? onClose() : onShown?.())}
        // The library's defaults announce the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={Handle}
        style={[styles.panel, { marginHorizontal: Math.max(0, (width - size.form) / 2) }]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
            <Beside aside={accessory}>
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
            </Beside>
            {children}
            {footer}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = makeStyles((c) => ({
  root: { flex: 1 },
  leaving: { pointerEvents: 'none' },
  scrim: { backgroundColor: c.scrim },
  panel: {
    backgroundColor: c.panel,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: c.rule,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: space.md,
    borderRadius: radius.pill,
    backgroundColor: c.rule,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
