import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** Open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top + spacing.xxl}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.grabber}
      onDismiss={onClose}
    >
      <BottomSheetScrollView
        aria-modal
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.l }}
      >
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
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { backgroundColor: colors.card, borderRadius: radius.sheet },
  grabber: { width: 40, backgroundColor: colors.fillPressed },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.l,
    paddingRight: spacing.s,
  },
  title: { flex: 1 },
}));
