import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { RootHeader } from '../../../components/ui/Header';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { GroupLabel } from '../../../components/ui/SectionHeader';
import { SliderRow } from '../../../components/ui/SliderRow';
import type { LanguageCode } from '../../../domain/models';
import { SETTING_RANGES, type Settings } from '../../../store/settingsStore';
import { MyCardsRows } from '../../cards/components/CardRow';
import { WidgetSettings, type WidgetSettingsProps } from '../../widget/components/WidgetSettings';
import { DeletePackDialog, type DeletePackDialogProps } from '../components/DeletePackDialog';
import { PackSettings, type PackSettingsProps } from '../components/PackSettings';
import { SpeechSettings } from '../components/SpeechSettings';

interface SettingsViewProps extends PackSettingsProps {
  settings: Settings;
  readinessCard: ReactNode;
  currentCode: LanguageCode | null;
  widget: WidgetSettingsProps;
  deleteDialog: DeletePackDialogProps | null;
  onChange: (changes: Partial<Settings>) => void;
  onOpen: (screen: 'Cards' | 'Privacy' | 'About') => void;
}

export function SettingsView({
  settings,
  readinessCard,
  currentCode,
  widget,
  deleteDialog,
  onChange,
  onOpen,
  ...packProps
}: SettingsViewProps) {
  return (
    <Screen header={<RootHeader title="Languages & Settings" />}>
      <ScreenScroll>
        {readinessCard}
        <GroupLabel title="Languages" />
        <PackSettings {...packProps} />
        <GroupLabel title="Cards" />
        <MyCardsRows onEdit={() => onOpen('Cards')} />
        <GroupLabel title="Speech" />
        <SpeechSettings settings={settings} languageCode={currentCode} onChange={onChange} />
        <GroupLabel title="Lock screen widget" />
        <WidgetSettings {...widget} />
        <GroupLabel title="Live" />
        <RowGroup>
          <SliderRow
            title="Search radius"
            value={settings.radiusM}
            range={SETTING_RANGES.radiusM}
            formatValue={value => `${value} m`}
            onChange={radiusM => onChange({ radiusM })}
          />
        </RowGroup>
        <GroupLabel title="Earshot" />
        <RowGroup>
          <ListRow
            title="Privacy"
            subtitle="No account, no analytics, no tracking"
            leading={<IconTile icon={ShieldCheck} tone="success" />}
            onPress={() => onOpen('Privacy')}
          />
          <ListRow
            title="About"
            subtitle="Where the phrases come from"
            leading={<IconTile icon={Info} />}
            onPress={() => onOpen('About')}
          />
        </RowGroup>
      </ScreenScroll>
      {deleteDialog && <DeletePackDialog {...deleteDialog} />}
    </Screen>
  );
}
