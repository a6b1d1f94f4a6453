import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { Favourite } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { type PhraseActions, PhraseRow } from '../../phrases/components/PhraseRow';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from favourites' }];

interface FavouriteRowProps {
  favourite: Favourite;
  actions: PhraseActions;
  onRemove: (favourite: Favourite) => void;
}

function RemovePanel() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.panel}>
      <Icon icon={Trash} color="onPrimary" />
      <Text variant="captionStrong" color="onPrimary">
        Remove
      </Text>
    </View>
  );
}

export function FavouriteRow({ favourite, actions, onRemove }: FavouriteRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const removeAfterSwipe = () => {
    onRemove(favourite);
    // If the removal fails, the row stays in the list and must not stay open.
    swipeableRef.current?.close();
  };
  return (
    <Swipeable
      ref={swipeableRef}
      testID={`favourite-${favourite.phrase.id}`}
      rightThreshold={72}
      overshootRight={false}
      renderRightActions={() => <RemovePanel />}
      onSwipeableOpen={removeAfterSwipe}
    >
      <PhraseRow
        phrase={favourite.phrase}
        slotValues={favourite.slotValues}
        actions={actions}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onRemove(favourite)}
      />
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    minWidth: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.destructive,
  },
}));
