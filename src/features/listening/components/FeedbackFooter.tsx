import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { ScreenFooter } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

interface FeedbackFooterProps {
  isCorrect: boolean;
  /** Named here, because the footer may cover the correct option. */
  correctAnswer: string;
  onNext: () => void;
}

export function FeedbackFooter({ isCorrect, correctAnswer, onNext }: FeedbackFooterProps) {
  const message = isCorrect ? 'That’s right.' : `Not quite. It means “${correctAnswer}”`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <ScreenFooter>
      <DoubleTapGuard style={styles.content}>
        <Text variant="smallStrong" tone={isCorrect ? 'success' : 'danger'}>
          {message}
        </Text>
        <Button title="Next" onPress={onNext} />
      </DoubleTapGuard>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.s } });
