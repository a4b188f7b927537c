import { useMemo, useState, type ReactNode } from 'react';
import type { LocalCatalogue } from '../../catalogue/catalogue';
import { NextServiceRow } from '../../components/church/NextServiceRow';
import { SectionTitle, Text, useBackButton } from '../../components/ui';
import { findNearestChurches } from '../../nearby/findNearestChurches';
import { rankChurches } from '../../nearby/nearbyChurches';
import { formatTrafficStatus } from '../../nearby/travelText';
import type { ReferencePoint } from '../../nearby/useReferencePoint';
import { useRoutes } from '../../nearby/useRoutes';
import { useScheduleText } from '../../schedule/useScheduleText';
import { HomeList } from './HomeList';
import { NearbyMap } from './NearbyMap';
import { NextMassHero } from './NextMassHero';
import { SectionHeader } from './SectionHeader';
import { SoonestStrip } from './SoonestStrip';
import { ViewToggle, type HomeView } from './ViewToggle';

interface NearbyHomeProps {
  catalogue: LocalCatalogue;
  origin: ReferencePoint;
}

export function NearbyHome({ catalogue, origin }: NearbyHomeProps): ReactNode {
  const text = useScheduleText();
  const [view, setView] = useState<HomeView>('list');
  useBackButton(view === 'map', () => setView('list'));
  const churches = useMemo(
    () => findNearestChurches(catalogue, origin),
    [catalogue, origin],
  );
  const routesState = useRoutes(origin, churches);
  const nearbyChurches = useMemo(
    () => rankChurches(catalogue, churches, origin, routesState.routes),
    [catalogue, churches, origin, routesState.routes],
  );
  const trafficStatus = formatTrafficStatus(routesState, text);
  const toggle = <ViewToggle value={view} onChange={setView} />;

  if (view === 'map') {
    return (
      <NearbyMap
        nearbyChurches={nearbyChurches}
        churches={churches}
        origin={origin}
        toggle={toggle}
      />
    );
  }
  return (
    <HomeList
      hero={<NextMassHero nearbyChurches={nearbyChurches} />}
      rows={{
        items: nearbyChurches,
        getKey: ({ entry }) => entry.church.id,
        renderItem: ({ item }) => (
          <NextServiceRow entry={item.entry} travel={item.travel} />
        ),
      }}
      onRefresh={routesState.refresh}
    >
      <SoonestStrip nearbyChurches={nearbyChurches} />
      <SectionHeader control={toggle}>
        <SectionTitle>{text.t('home.nearest')}</SectionTitle>
        <Text variant="micro" weight="regular" color="textSecondary">
          {trafficStatus}
        </Text>
      </SectionHeader>
    </HomeList>
  );
}
