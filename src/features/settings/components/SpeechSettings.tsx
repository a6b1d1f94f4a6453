import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { SliderRow } from '../../../components/ui/SliderRow';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode, PlaybackRate } from '../../../domain/models';
import { getSpeechRate, SETTING_RANGES, type Settings } from '../../../store/settingsStore';
import { spacing } from '../../../theme/tokens';
import { GenderControl } from '../../speech/components/GenderControl';
import { SpeakerButton } from '../../speech/components/SpeakerButton';

const RATE_SETTINGS = [
  { key: 'normalRate', rate: 'normal', title: 'Normal speed' },
  { key: 'slowRate', rate: 'slow', title: 'Slow speed' },
] as const;

interface SpeechSettingsProps {
  settings: Settings;
  /** The language of the sample. Null hides the sample buttons. */
  languageCode: LanguageCode | null;
  onChange: (changes: Partial<Settings>) => void;
}

function getMaxRate({ normalRate }: Settings, rate: PlaybackRate): number {
  if (rate === 'normal') return SETTING_RANGES.normalRate.maximum;
  return getSpeechRate({ normalRate, slowRate: SETTING_RANGES.slowRate.maximum }, rate);
}

export function SpeechSettings({ settings, languageCode, onChange }: SpeechSettingsProps) {
  return (
    <RowGroup>
      {RATE_SETTINGS.map(({ key, rate, title }) => (
        <SliderRow
          key={key}
          title={title}
          value={getSpeechRate(settings, rate)}
          range={{ ...SETTING_RANGES[key], maximum: getMaxRate(settings, rate) }}
          formatValue={value => `${value.toFixed(1)}×`}
          onChange={value => onChange({ [key]: value })}
        >
          {languageCode && (
            <SpeakerButton
              line={{
                id: 'sample',
                phraseId: null,
                languageCode,
                audioText: LANGUAGES[languageCode].sampleText,
              }}
              rate={rate}
              label={`Hear a sample at ${title.toLowerCase()}`}
            />
          )}
        </SliderRow>
      ))}
      <Stack gap="s" style={styles.gender}>
        <Text variant="bodyStrong">Who is speaking</Text>
        <Text variant="small" color="textMuted">
          In some languages a few words change, as in obrigado and obrigada.
        </Text>
        <GenderControl />
      </Stack>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ gender: { padding: spacing.l } });
