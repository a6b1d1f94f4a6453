import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import { floatingShadow, radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { type Action, Button } from './Button';
import { useFooterHeight } from './footerHeights';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 2500;
export const DURATION_WITH_ACTION_MS = 6000;
const TAB_BAR_CLEARANCE = 68;
const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface ToastProps {
  tone: keyof typeof TONE_ICONS;
  message: string;
  action?: Action;
}

export function showToast(props: ToastProps): void {
  AccessibilityInfo.announceForAccessibility(props.message);
  ToastMessage.show({
    type: 'earshot',
    props,
    visibilityTime: props.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

export function Toast({ tone, message, action }: ToastProps) {
  const styles = useStyles();
  const marginBottom = Math.max(
    useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE,
    useFooterHeight() + spacing.s,
  );
  const runAction = () => {
    ToastMessage.hide();
    action?.onPress();
  };
  return (
    <View testID="toast" style={[styles.toast, { marginBottom }]}>
      <Icon icon={TONE_ICONS[tone]} tone={tone} />
      <Text variant="smallStrong" style={styles.message}>
        {message}
      </Text>
      {action && <Button title={action.title} variant="plain" size="small" onPress={runAction} />}
    </View>
  );
}

// A hidden toast stays mounted, where a screen reader would still find it.
const toastConfig: ToastConfig = {
  earshot: ({ props, isVisible }) => (isVisible ? <Toast {...(props as ToastProps)} /> : null),
};

export function ToastHost() {
  return <ToastMessage config={toastConfig} type="earshot" position="bottom" bottomOffset={0} />;
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    minHeight: sizes.button,
    marginHorizontal: spacing.l,
    paddingLeft: spacing.l,
    paddingRight: spacing.xs,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  message: { flex: 1, paddingRight: spacing.s, paddingVertical: spacing.m },
}));
