import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useReviewRound } from '../useReviewRound';
import { ReviewView } from './ReviewScreen.view';

export function ReviewScreen({ navigation, route }: RootScreenProps<'Review'>) {
  return (
    <ReviewView
      {...useReviewRound(route.params.languageCode)}
      onBack={() => closeScreen(navigation)}
    />
  );
}
