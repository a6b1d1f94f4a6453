import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useContentCountryCode } from '../../../runtime/useCountryCode';
import { useLineDetail } from '../../phrases/hooks/useLineDetail';
import { INITIAL_ANSWER_STATE } from '../answerState';
import { useAnswer } from '../useAnswer';
import { ShowView } from './ShowScreen.view';

export function ShowScreen({ navigation, route }: RootScreenProps<'Show'>) {
  const { phraseId } = route.params;
  const detail = useLineDetail(route.params);
  const { phrase, line, responses } = detail.data ?? {};
  const countryCode = useContentCountryCode(phrase?.languageCode);
  const [state, setState] = useAnswer([line, responses, countryCode], INITIAL_ANSWER_STATE);
  return (
    <ShowView
      detail={detail}
      countryCode={countryCode}
      state={state}
      onChange={setState}
      onOpenAnswer={answerPath => navigation.navigate('Answer', { phraseId, answerPath })}
      onClose={() => closeScreen(navigation)}
    />
  );
}
