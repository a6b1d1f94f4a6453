import { useQuery } from '@tanstack/react-query';
import { showToast } from '../../components/ui/Toast';
import { deviceKeys } from '../../runtime/queryKeys';
import { useRuntime } from '../../runtime/useRuntime';

export function useLocationPermission() {
  const { locationProvider } = useRuntime();
  return useQuery({
    queryKey: deviceKeys.locationPermission(),
    queryFn: () => locationProvider.getPermission(),
  }).data;
}

function reportSettingsFailure(): void {
  showToast({ tone: 'warning', message: 'Open your phone’s Settings to change location access' });
}

export function useLocationAccess() {
  const { locationProvider, queryClient } = useRuntime();
  return {
    requestPermission: async () => {
      await locationProvider.requestPermission();
      void queryClient.invalidateQueries({ queryKey: deviceKeys.all });
    },
    openPermissionSettings: () =>
      void locationProvider.openPermissionSettings().catch(reportSettingsFailure),
    openLocationSettings: () =>
      void locationProvider.openLocationSettings().catch(reportSettingsFailure),
  };
}
