import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';

export const useStyles = createStyles(({ colors }) => ({
  list: { marginHorizontal: -spacing.l },
  divider: { height: 1, marginHorizontal: spacing.l, backgroundColor: colors.divider },
}));
