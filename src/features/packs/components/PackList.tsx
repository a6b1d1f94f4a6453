import { RowGroup } from '../../../components/ui/Card';
import type { LanguagePack } from '../languagePacks';
import { type PackActions, PackRow } from './PackRow';

export function PackList({ packs, ...actions }: PackActions & { packs: LanguagePack[] }) {
  if (packs.length === 0) return null;
  return (
    <RowGroup>
      {packs.map(pack => (
        <PackRow key={pack.code} pack={pack} {...actions} />
      ))}
    </RowGroup>
  );
}
