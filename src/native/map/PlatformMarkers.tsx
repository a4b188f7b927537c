import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { arrangePins } from '../../map/arrangePins';
import { PinIcon } from '../../map/PinIcon';
import { getPinSize } from '../../map/pinShape';
import { ReferenceDot } from '../../map/ReferenceDot';
import type { MapViewProps } from '../../platform/views';
import { useTheme } from '../../theme/theme';
import { MARKER_IMAGES } from './markerImages';

/**
 * Android turns a marker's child view into a bitmap unreliably, so it gets
 * images. On iOS the library loads `image` through `RCTBridge.currentBridge`,
 * which is nil without the legacy architecture, so it gets child views.
 */
const USES_IMAGES = Platform.OS === 'android';

/** Google Maps reads `anchor`, and Apple Maps reads `centerOffset`. */
export function PlatformMarkers({
  pins,
  referencePoint,
  selectedPinId,
  onPinPress,
}: Pick<
  MapViewProps,
  'pins' | 'referencePoint' | 'selectedPinId' | 'onPinPress'
>): ReactElement {
  const { t } = useTranslation();
  const images = MARKER_IMAGES[useTheme().isDark ? 'dark' : 'light'];
  return (
    <>
      {referencePoint && (
        <Marker
          accessibilityLabel={t('map.referencePoint')}
          coordinate={{
            latitude: referencePoint.lat,
            longitude: referencePoint.lon,
          }}
          image={USES_IMAGES ? images.reference : undefined}
          anchor={{ x: 0.5, y: 0.5 }}
        >
          {!USES_IMAGES && <ReferenceDot />}
        </Marker>
      )}
      {arrangePins(pins).map(({ pin, offset }) => {
        const isSelected = pin.id === selectedPinId;
        const { width, height } = getPinSize(isSelected);
        const image =
          images[pin.isApproximate ? 'approximate' : 'exact'][
            isSelected ? 'selected' : 'normal'
          ];
        return (
          <Marker
            // Apple Maps does not shrink a marker when its child does.
            key={`${pin.id}:${isSelected}`}
            accessibilityLabel={pin.accessibilityLabel}
            coordinate={{ latitude: pin.lat, longitude: pin.lon }}
            image={USES_IMAGES ? image : undefined}
            anchor={{ x: 0.5 - offset.x / width, y: 1 - offset.y / height }}
            centerOffset={{ x: offset.x, y: offset.y - height / 2 }}
            zIndex={isSelected ? 2 : 1}
            stopPropagation
            onPress={() => onPinPress?.(pin.id)}
          >
            {!USES_IMAGES && (
              <PinIcon
                isApproximate={pin.isApproximate}
                isSelected={isSelected}
              />
            )}
          </Marker>
        );
      })}
    </>
  );
}
