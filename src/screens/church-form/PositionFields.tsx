import {
  findNearestTown,
  type Coordinates,
  type PositionAccuracy,
} from '@naqous/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode, type Ref } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Group, Row } from '../../components/ui';
import { useServices } from '../../platform/services';
import { createStyles } from '../../theme/createStyles';
import { STAFF_SIZES } from '../../theme/staffSizes';
import { RADIUS } from '../../theme/tokens';
import {
  parsePosition,
  POSITION_FIELDS,
  type ChurchFieldsProps,
} from './churchValues';
import { CoordinateFields } from './CoordinateFields';
import { FormSection } from './FormSection';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import { PositionNotice } from './PositionNotice';
import { useDevicePosition } from './useDevicePosition';
import { useTownSuggestion } from './useTownSuggestion';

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
    name: POSITION_FIELDS,
  });
  const position = parsePosition(lat, lon);
  const isApproximate = accuracy === 'approximate';
  // Apart from `position`, so that a tap moves the pin and not the camera.
  const [focus, setFocus] = useState(position);
  const [isSearching, setIsSearching] = useState(false);
  const suggestTown = useTownSuggestion(form);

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
    const typedPosition = parsePosition(...form.getValues(['lat', 'lon']));
    if (typedPosition) {
      setFocus(typedPosition);
      suggestTown(findNearestTown(places, typedPosition));
    }
  }

  return (
    <FormSection title={t('staff.position.title')}>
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
      <PositionNotice form={form} onRestored={setFocus} />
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
