import {
  findNearestTown,
  type Coordinates,
  type Place,
  type PositionAccuracy,
} from '@naqous/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode, type Ref } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Group, Row, Text } from '../../components/ui';
import { useServices } from '../../platform/services';
import { createStyles } from '../../theme/createStyles';
import { STAFF_SIZES } from '../../theme/staffSizes';
import { RADIUS } from '../../theme/tokens';
import { parsePosition, type ChurchFieldsProps } from './churchValues';
import { CoordinateFields } from './CoordinateFields';
import { FormSection } from './FormSection';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import { useDevicePosition } from './useDevicePosition';

/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

interface PositionFieldsProps extends ChurchFieldsProps {
  coordinatesRef: Ref<View>;
}

export function PositionFields({
  form,
  coordinatesRef,
}: PositionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView, places } = useServices();
  const [lat, lon, accuracy] = useWatch({
    control: form.control,
    name: ['lat', 'lon', 'positionAccuracy'],
  });
  const position = parsePosition(lat, lon);
  const isApproximate = accuracy === 'approximate';
  // Apart from `position`, so that a tap moves the pin and not the camera.
  const [focus, setFocus] = useState(position);
  const [isSearching, setIsSearching] = useState(false);
  const [suggestedTown, setSuggestedTown] = useState('');

  /** Fills the town unless the editor or the stored record has named one. */
  function suggestTown(town: Pick<Place, 'name' | 'nameAr'> | null): void {
    const { town: currentTown, townAr } = form.getValues();
    const isReplaceable =
      currentTown === '' ? townAr === '' : currentTown === suggestedTown;
    if (town && isReplaceable) {
      setSuggestedTown(town.name);
      form.setValue('town', town.name, { shouldDirty: true });
      form.setValue('townAr', town.nameAr, { shouldDirty: true });
    }
  }

  function setPosition(
    next: Coordinates,
    nextAccuracy: PositionAccuracy,
  ): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('lat', next.lat.toFixed(COORDINATE_DECIMAL_COUNT), options);
    form.setValue('lon', next.lon.toFixed(COORDINATE_DECIMAL_COUNT), options);
    form.setValue('positionAccuracy', nextAccuracy, options);
    suggestTown(findNearestTown(places, next));
  }

  const device = useDevicePosition(located => {
    setPosition(located, 'exact');
    setFocus(located);
  });

  function showTypedPosition(): void {
    if (position) {
      setFocus(position);
      suggestTown(findNearestTown(places, position));
    }
  }

  return (
    <FormSection title={t('staff.position.title')}>
      <MapView
        pins={
          position
            ? [
                {
                  ...position,
                  id: 'church',
                  isApproximate,
                  accessibilityLabel: t('staff.position.pin'),
                },
              ]
            : []
        }
        focus={focus ? [focus] : []}
        onMapPress={tapped => setPosition(tapped, 'exact')}
        onPinPress={() => position && setPosition(position, 'exact')}
        style={styles.map}
      />
      {isApproximate ? (
        <Banner
          icon={MapPinned}
          title={t('staff.flags.approximate')}
          message={t('staff.position.approximate')}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('staff.position.hint')}
        </Text>
      )}
      <Group>
        <Row
          icon={Search}
          tone="accent"
          title={t('staff.position.search')}
          onPress={() => setIsSearching(true)}
        />
        <Row
          icon={LocateFixed}
          tone="accent"
          title={t(
            device.isLocating
              ? 'staff.position.locating'
              : 'staff.position.useMine',
          )}
          isDisabled={device.isLocating}
          onPress={device.locate}
        />
      </Group>
      {device.failure && (
        <Banner
          tone="danger"
          message={t(`staff.position.failures.${device.failure}`)}
        />
      )}
      <View ref={coordinatesRef}>
        <CoordinateFields form={form} onBlur={showTypedPosition} />
      </View>
      {isSearching && (
        <PlaceSearchSheet
          onChoose={place => {
            setPosition(place, 'approximate');
            setFocus(place);
            suggestTown(place);
            setIsSearching(false);
          }}
          onClose={() => setIsSearching(false)}
        />
      )}
    </FormSection>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: {
    height: STAFF_SIZES.positionMapHeight,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
