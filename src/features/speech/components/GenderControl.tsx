import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useSetting, useUpdateSettings } from '../../../runtime/useSettings';

const GENDERS = ['masculine', 'feminine'] as const;

export function GenderControl() {
  const speakerGender = useSetting('speakerGender');
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      titles={['Said by a man', 'Said by a woman']}
      selectedIndex={GENDERS.findIndex(gender => gender === speakerGender)}
      onSelect={index => updateSettings({ speakerGender: GENDERS[index] })}
    />
  );
}
