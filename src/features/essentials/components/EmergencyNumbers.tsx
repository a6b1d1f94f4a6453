import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { GroupLabel, SectionHeader } from '../../../components/ui/SectionHeader';
import { getCountryName } from '../../../domain/countries';
import type { EmergencyNumber } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';
import { listCountryNumbers, NUMBER_COUNTRY_CODES } from '../countryNumbers';
import { NumberRows } from './NumberRows';

const GENERAL_GROUPS = [
  {
    areaName: 'European Union, Switzerland and Türkiye',
    numbers: [{ number: '112', label: 'All emergencies' }],
  },
  { areaName: 'Japan', numbers: listCountryNumbers('JP', []) },
];

const COUNTRIES = NUMBER_COUNTRY_CODES.map(code => ({ code, name: getCountryName(code) })).sort(
  (first, second) => (first.name < second.name ? -1 : 1),
);

interface EmergencyNumbersProps {
  /** The country of the position, if known. */
  countryCode?: string | null;
  packNumbers?: EmergencyNumber[];
}

/** Needs neither the database nor the runtime, so it also works when the app cannot start. */
export function EmergencyNumbers({ countryCode, packNumbers = [] }: EmergencyNumbersProps) {
  const [chosenCode, setChosenCode] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const shownCode = chosenCode ?? countryCode ?? '';
  const numbers = listCountryNumbers(shownCode, packNumbers);
  const hasCountry = numbers.length > 0;
  const groups = hasCountry ? [{ areaName: getCountryName(shownCode), numbers }] : GENERAL_GROUPS;

  function chooseCountry(code: string): void {
    setChosenCode(code);
    setIsChoosing(false);
  }

  return (
    <>
      <SectionHeader title="Emergency numbers" />
      {groups.map((group, index) => (
        <View key={group.areaName}>
          <GroupLabel title={group.areaName} isFirst={index === 0} />
          <NumberRows {...group} />
        </View>
      ))}
      {hasCountry && !isChoosing ? (
        <Button title="Another country" variant="plain" onPress={() => setIsChoosing(true)} />
      ) : (
        <>
          <GroupLabel title="Which country are you in?" />
          <View style={styles.countries}>
            {COUNTRIES.map(({ code, name }) => (
              <Chip key={code} title={name} onPress={() => chooseCountry(code)} />
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countries: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
});
