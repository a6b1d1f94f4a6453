import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { NumberedSteps } from '../../../components/ui/NumberedSteps';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { WIDGET_INTERVAL_HOURS, type WidgetPhrase } from '../../../services/WidgetStore';
import type { Settings } from '../../../store/settingsStore';
import { spacing } from '../../../theme/tokens';
import { LanguageSheet } from '../../packs/components/LanguageSheet';
import { WidgetPreview } from './WidgetPreview';

const ANDROID_STEPS = [
  'Touch and hold an empty part of the home screen.',
  'Tap Widgets, then find Earshot.',
  'Drag the widget into place. On a phone with lock screen widgets, add it there in the same way.',
];
const IOS_STEPS = [
  'Touch and hold the lock screen, then tap Customise.',
  'Tap the area under the clock and choose Earshot.',
  'For the home screen, touch and hold it, tap Edit, then Add Widget.',
];

const SOURCES = [
  { source: 'all', title: 'All phrases', subtitle: 'Short ones, with nothing medical' },
  { source: 'favourites', title: 'Favourites', subtitle: 'Your starred phrases in this language' },
] as const;

export interface WidgetSettingsProps {
  phrase: WidgetPhrase | undefined;
  explanation?: string;
  languageCode: LanguageCode | null;
  installedCodes: LanguageCode[];
  source: Settings['widgetSource'];
  onChange: (changes: Partial<Settings>) => void;
}

export function WidgetHelpSheet({
  phrase,
  onClose,
}: {
  phrase: WidgetPhrase | undefined;
  onClose: () => void;
}) {
  return (
    <Sheet title="Add the widget" onClose={onClose}>
      <Stack gap="l" style={styles.sheetContent}>
        <WidgetPreview phrase={phrase} />
        <NumberedSteps steps={Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS} />
      </Stack>
    </Sheet>
  );
}

export function WidgetSettings({
  phrase,
  explanation,
  languageCode,
  installedCodes,
  source,
  onChange,
}: WidgetSettingsProps) {
  const [openSheet, setOpenSheet] = useState<'language' | 'help' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Stack gap="s">
      <WidgetPreview phrase={phrase} />
      <RowGroup>
        {languageCode && (
          <ListRow
            title="Widget language"
            subtitle={LANGUAGES[languageCode].name}
            onPress={() => setOpenSheet('language')}
          />
        )}
        {SOURCES.map(option => (
          <ListRow
            key={option.source}
            title={option.title}
            subtitle={option.subtitle}
            selection={{ role: 'radio', isChecked: source === option.source }}
            onPress={() => onChange({ widgetSource: option.source })}
          />
        ))}
        <ListRow
          title="How to add the widget"
          subtitle={`A new phrase every ${WIDGET_INTERVAL_HOURS} hours`}
          onPress={() => setOpenSheet('help')}
        />
      </RowGroup>
      {explanation && <Notice tone="primary" icon={Info} message={explanation} />}
      {openSheet === 'language' && (
        <LanguageSheet
          title="Widget language"
          codes={installedCodes}
          selectedCode={languageCode}
          onSelect={widgetLanguage => onChange({ widgetLanguage })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'help' && <WidgetHelpSheet phrase={phrase} onClose={closeSheet} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ sheetContent: { padding: spacing.l } });
