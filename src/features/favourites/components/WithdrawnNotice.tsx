import Info from 'lucide-react-native/icons/info';
import { Notice } from '../../../components/ui/Notice';
import type { WithdrawnFavourite } from '../../../database/favouriteRepository';
import { LANGUAGES } from '../../../domain/languages';
import { formatCount } from '../../../utils/format';

interface WithdrawnNoticeProps {
  favourites: WithdrawnFavourite[];
  onDismiss: () => void;
}

function describeFavourite({ english, languageCode }: WithdrawnFavourite): string {
  return `${english ? `“${english}”` : 'A phrase'} in ${LANGUAGES[languageCode].name}`;
}

export function WithdrawnNotice({ favourites, onDismiss }: WithdrawnNoticeProps) {
  return (
    <Notice
      tone="warning"
      icon={Info}
      title={`An update withdrew ${formatCount(favourites.length, 'phrase')} that you had starred`}
      message={favourites.map(describeFavourite).join('\n')}
      onDismiss={onDismiss}
    />
  );
}
