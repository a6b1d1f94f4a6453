import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { joinDetails } from '../../../utils/format';
import { FlagTile } from './FlagTile';

interface LanguageSheetProps {
  title: string;
  codes: LanguageCode[];
  selectedCode: LanguageCode | null;
  onSelect: (code: LanguageCode) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function LanguageSheet({
  title,
  codes,
  selectedCode,
  onSelect,
  onClose,
  children,
}: LanguageSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {codes.map(code => (
        <ListRow
          key={code}
          title={LANGUAGES[code].name}
          subtitle={joinDetails(LANGUAGES[code].nativeName, LANGUAGES[code].variety)}
          leading={<FlagTile code={code} />}
          selection={{ role: 'radio', isChecked: code === selectedCode }}
          onPress={() => {
            onSelect(code);
            onClose();
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
