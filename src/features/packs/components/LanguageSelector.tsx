import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '../../../theme/tokens';
import { useLayoutDensity } from '../../../theme/useLayoutDensity';
import { createStyles } from '../../../theme/useTheme';
import { LanguageSheet } from './LanguageSheet';

export interface LanguageSelectorProps {
  currentCode: LanguageCode | null;
  installedCodes: LanguageCode[];
  onSelect: (code: LanguageCode) => void;
  onAddLanguage: () => void;
}

export function LanguageSelector({
  currentCode,
  installedCodes,
  onSelect,
  onAddLanguage,
}: LanguageSelectorProps) {
  const styles = useStyles();
  const { isCompact } = useLayoutDensity();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!currentCode) return null;

  const { flag, name } = LANGUAGES[currentCode];
  return (
    <>
      <Touchable
        label={`Language: ${name}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.pill}
      >
        <Text variant="smallStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {isCompact ? flag : `${flag} ${name}`}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      {isSheetOpen && (
        <LanguageSheet
          title="Language"
          codes={installedCodes}
          selectedCode={currentCode}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListRow
            title="Add a language"
            leading={<IconTile icon={Download} size={42} />}
            onPress={() => {
              setIsSheetOpen(false);
              onAddLanguage();
            }}
          />
        </LanguageSheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.m,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
