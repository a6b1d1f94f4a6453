import { useEffect, useState } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../components/ui/DoubleTapGuard';
import type { LanguageCode } from '../../../domain/models';
import type { LanguagePack } from '../languagePacks';
import { type PackActions, PackRow } from './PackRow';

interface PackListProps extends PackActions {
  packs: LanguagePack[];
}

export function PackList({ packs, onDownload, onCancel, onDelete }: PackListProps) {
  const [isLocked, setIsLocked] = useState(false);
  // The interval starts after the render, so that a slow render does not use it up.
  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  /** An action replaces its own button, so the second half of a double tap would run another. */
  function runAction(action: (code: LanguageCode) => void, code: LanguageCode) {
    if (isLocked) return;
    setIsLocked(true);
    action(code);
  }

  if (packs.length === 0) return null;
  return (
    <RowGroup>
      {packs.map(pack => (
        <PackRow
          key={pack.code}
          pack={pack}
          onDownload={code => runAction(onDownload, code)}
          onCancel={code => runAction(onCancel, code)}
          onDelete={onDelete && (code => runAction(onDelete, code))}
        />
      ))}
    </RowGroup>
  );
}
