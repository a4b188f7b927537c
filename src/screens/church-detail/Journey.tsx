import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Church } from '../../api/types';
import { getName } from '../../catalogue/names';
import { Text } from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import { getDriveMinutes, getTravel } from '../../nearby/travel';
import {
  formatLabelledDistance,
  formatTrafficStatus,
} from '../../nearby/travelText';
import {
  useReferencePoint,
  type ReferencePoint,
} from '../../nearby/useReferencePoint';
import { useRoutes } from '../../nearby/useRoutes';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Directions } from './Directions';

interface RouteFiguresProps {
  church: Church;
  origin: ReferencePoint;
}

function RouteFigures({ church, origin }: RouteFiguresProps): ReactNode {
  const text = useScheduleText();
  const { t, language } = text;
  const destinations = useMemo(() => [church], [church]);
  const routesState = useRoutes(origin, destinations);
  const travel = getTravel(origin, church, routesState.routes);
  return (
    <>
      <Text weight="semibold">
        {joinDetails([
          travel.route && text.formatDuration(getDriveMinutes(travel.route)),
          formatLabelledDistance(travel, t),
        ])}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails([
          origin.source === 'area' &&
            t('church.travel.from', { place: getName(origin, language) }),
          formatTrafficStatus(routesState, text),
        ])}
      </Text>
    </>
  );
}

/** The route figures, if there is a reference point, and the Directions button. */
export function Journey({ church }: { church: Church }): ReactNode {
  const { isLargeText } = useTheme();
  const origin = useReferencePoint();
  const isInline = origin !== null && !isLargeText;
  return (
    <View style={[styles.journey, isInline && styles.inline]}>
      {origin && (
        <View style={isInline && styles.inlineFigures}>
          <RouteFigures church={church} origin={origin} />
        </View>
      )}
      <Directions church={church} />
    </View>
  );
}

const styles = StyleSheet.create({
  journey: { gap: SPACING.sm },
  inline: { flexDirection: 'row', alignItems: 'center' },
  inlineFigures: { flex: 1 },
});
