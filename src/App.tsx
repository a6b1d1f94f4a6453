import { AppProviders } from './composition/AppProviders';
import { BackgroundTasks } from './composition/BackgroundTasks';
import { RootNavigator } from './navigation/RootNavigator';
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
