import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationNotice } from '../../components/church/LocationNotice';
import { Button, Stack } from '../../components/ui';
import { switchToDeviceLocation } from '../../nearby/locationActions';
import { useLocationStore } from '../../nearby/locationStore';
import { useServices } from '../../platform/services';

export function DeviceLocationSection({
  onLocated,
}: {
  onLocated(): void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isLocating = useLocationStore(state => state.status === 'locating');

  // The request can also start from the notice's own button.
  useEffect(
    () =>
      useLocationStore.subscribe(({ status }, previous) => {
        if (previous.status === 'locating' && status === 'located') {
          onLocated();
        }
      }),
    [onLocated],
  );

  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t(isLocating ? 'area.locating' : 'area.useMyLocation')}
        isBusy={isLocating}
        onPress={() => switchToDeviceLocation(services)}
      />
      <LocationNotice />
    </Stack>
  );
}
