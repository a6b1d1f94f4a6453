import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { radius } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';

export function FlagTile({ code }: { code: LanguageCode }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Text allowFontScaling={false} style={styles.flag}>
        {LANGUAGES[code].flag}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    backgroundColor: colors.fill,
  },
  flag: { fontSize: 22, lineHeight: 28 },
}));
