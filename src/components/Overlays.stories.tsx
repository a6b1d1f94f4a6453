import type { Meta, StoryObj } from '@storybook/react';
import {
  noop,
  installedPack,
  mixedPacks,
  packActions,
  peanutDetail,
} from '../../dev/storybook/data';
import { LanguageSheet } from '../features/packs/components/LanguageSheet';
import { NoPackView } from '../features/packs/components/NoPackState';
import { PronunciationKeySheet } from '../features/phrases/components/PronunciationKeySheet';
import { VoiceHelpSheet } from '../features/speech/components/VoiceHelpSheet';
import { WidgetHelpSheet } from '../features/widget/components/WidgetSettings';
import { FailureView } from './ErrorBoundary';
import { ScreenScroll } from './ui/Screen';
import { Stack } from './ui/Stack';
import { Toast } from './ui/Toast';

export default { title: 'Overlays' } satisfies Meta;

export const Languages: StoryObj = {
  render: () => (
    <LanguageSheet
      title="Language"
      codes={['fr', 'pt', 'el', 'ja']}
      selectedCode="fr"
      onSelect={noop}
      onClose={noop}
    />
  ),
};
export const PronunciationKey: StoryObj = {
  render: () => <PronunciationKeySheet pack={installedPack} onClose={noop} />,
};
export const VoiceHelp: StoryObj = {
  render: () => <VoiceHelpSheet code="pt" onClose={noop} />,
};
export const WidgetHelp: StoryObj = {
  render: () => (
    <WidgetHelpSheet phrase={{ ...peanutDetail.phrase, locale: 'ja-JP', url: '' }} onClose={noop} />
  ),
};
export const Toasts: StoryObj = {
  render: () => (
    <Stack style={{ paddingTop: 24 }}>
      <Toast tone="warning" message="Nearby places unavailable" />
      <Toast
        tone="success"
        message="Removed from favourites"
        action={{ title: 'Undo', onPress: noop }}
      />
      <Toast tone="danger" message="Portuguese didn’t download. Sign in to this Wi-Fi first." />
    </Stack>
  ),
};
export const FirstDownload: StoryObj = {
  render: () => (
    <ScreenScroll>
      <NoPackView packs={mixedPacks.slice(-2)} onAddLanguage={noop} {...packActions} />
    </ScreenScroll>
  ),
};
export const Crash: StoryObj = {
  render: () => (
    <FailureView
      title="Something went wrong"
      message="Your languages and favourites are still on this phone."
      actionTitle="Back to Live"
      onRetry={noop}
    />
  ),
};
