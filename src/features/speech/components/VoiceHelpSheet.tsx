import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { NumberedSteps } from '../../../components/ui/NumberedSteps';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';
import { showToast } from '../../../components/ui/Toast';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { useRuntime } from '../../../runtime/useRuntime';
import { spacing } from '../../../theme/tokens';

function getInstallSteps(languageName: string): string[] {
  const steps =
    Platform.OS === 'android'
      ? [
          'Open Settings and search for “Text-to-speech”.',
          'Open your speech engine’s settings and tap “Install voice data”.',
        ]
      : [
          'Open Settings, then Accessibility.',
          'Tap “Read & Speak” or “Spoken Content”, then Voices.',
        ];
  return [...steps, `Download a voice for ${languageName}, then come back to Earshot.`];
}

export function VoiceHelpSheet({ code, onClose }: { code: LanguageCode; onClose: () => void }) {
  const { openVoiceInstaller } = useRuntime().speaker;
  const { name, variety } = LANGUAGES[code];
  const reportFailure = () =>
    showToast({ tone: 'warning', message: 'Open Settings yourself and follow the steps' });
  return (
    <Sheet title={`Add a voice for ${name}`} onClose={onClose}>
      <Stack gap="l" style={styles.content}>
        <NumberedSteps steps={getInstallSteps(variety ? `${name} (${variety})` : name)} />
        {openVoiceInstaller && (
          <Button
            title="Install a voice"
            onPress={() => void openVoiceInstaller().catch(reportFailure)}
          />
        )}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.l } });
