import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { useSheetPresence } from './SheetProvider';
import { Text } from './Text';

const FULL_HEIGHT = ['100%'];

interface SheetProps {
  title: string;
  /** For content that changes height as the user types, and must stay above the keyboard. */
  isFullHeight?: boolean;
  /** Called when the opening animation ends. */
  onOpen?: () => void;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** On iOS, `aria-modal` hides only a view's siblings, and only a `View` honours it. */
function ModalContainer({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View aria-modal style={styles.container}>
      {children}
    </View>
  );
}

/**
 * Open while it is mounted. A portal renders `children` one commit late, so a controlled text field
 * in them loses keystrokes.
 */
export function Sheet({ title, isFullHeight, onOpen, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useSheetPresence();

  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal?.dismiss();
      return true;
    });
    return () => {
      subscription.remove();
      // The library keeps a sheet mounted if it is removed before its opening animation starts.
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      topInset={insets.top + spacing.xxl}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.grabber}
      onChange={index => index === 0 && onOpen?.()}
      // An unmounted sheet still reports the end of its animation, when another may be open.
      onDismiss={() => modalRef.current && onClose()}
    >
      <BottomSheetScrollView
        automaticallyAdjustKeyboardInsets
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.l }}
      >
        {/* A sticky header's own style moves to a wrapper, so the row is nested. */}
        <View>
          <View style={styles.header}>
            <Text variant="headline" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={X}
              label="Close"
              color="textSecondary"
              onPress={() => modalRef.current?.dismiss()}
            />
          </View>
        </View>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: { backgroundColor: colors.card, borderRadius: radius.sheet },
  grabber: { width: 40, backgroundColor: colors.fillPressed },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.l,
    paddingRight: spacing.s,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
}));
