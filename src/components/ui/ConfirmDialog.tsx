import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { floatingShadow, radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmTitle: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a destructive command. Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
        <View role="alertdialog" aria-modal style={styles.dialog}>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.actions}>
            <Button
              title={confirmTitle}
              variant="destructive"
              onPress={onConfirm}
              style={styles.action}
            />
            <Button title="Cancel" onPress={onCancel} style={styles.action} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: {
    ...floatingShadow,
    gap: spacing.s,
    padding: 20,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s, marginTop: spacing.m },
  action: { flexGrow: 1 },
}));
