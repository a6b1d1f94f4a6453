import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { BackgroundTasks } from './runtime/BackgroundTasks';
import type { Services } from './services/Services';
import { useSystemTheme } from './theme/useTheme';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services} theme={useSystemTheme()}>
      <RootNavigator />
      <BackgroundTasks />
    </AppProviders>
  );
}
