import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';

export const STAGE_PADDING = spacing.xl;

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.primary },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.m },
  scroll: { flex: 1 },
  content: { flexGrow: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
  stage: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.m,
    paddingHorizontal: STAGE_PADDING,
    paddingVertical: spacing.l,
  },
  answers: {
    gap: spacing.s,
    padding: spacing.l,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  prompt: { paddingHorizontal: spacing.xs, paddingBottom: 2 },
}));
