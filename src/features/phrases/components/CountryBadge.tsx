import { Badge } from '../../../components/ui/Badge';
import { getCountryName } from '../../../domain/countries';
import { useCountryCode } from '../../../runtime/useCountryCode';
import { formatList } from '../../../utils/format';

/** Names the countries of a regional line, unless the traveller is in one of them. */
export function CountryBadge({ countryCodes }: { countryCodes: string[] }) {
  const countryCode = useCountryCode();
  if (countryCode && countryCodes.includes(countryCode)) return null;
  return <Badge text={`In ${formatList(countryCodes.map(getCountryName))}`} tone="neutral" />;
}
