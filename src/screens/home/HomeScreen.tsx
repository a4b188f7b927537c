import Church from 'lucide-react-native/icons/church';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogueStore } from '../../catalogue/catalogueStore';
import { syncCatalogue } from '../../catalogue/syncCatalogue';
import { CataloguePlaceholder } from '../../components/church/CataloguePlaceholder';
import { EmptyState, Skeleton } from '../../components/ui';
import { useLocationStore } from '../../nearby/locationStore';
import { useReferencePoint } from '../../nearby/useReferencePoint';
import { useServices } from '../../platform/services';
import { GUTTER } from '../../theme/tokens';
import { AlphabeticalHome } from './AlphabeticalHome';
import { Hero } from './Hero';
import { HomeList } from './HomeList';
import { LocationPrompt } from './LocationPrompt';
import { NearbyHome } from './NearbyHome';
import { ReferenceBar } from './ReferenceBar';

interface WaitingHomeProps {
  message: 'welcome' | 'locating';
  children: ReactNode;
}

/** Home while it has no churches to list. */
function WaitingHome({ message, children }: WaitingHomeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HomeList
      hero={
        <Hero
          topBar={<ReferenceBar />}
          label={t(`home.hero.${message}Label`)}
          headline={t(`home.hero.${message}`)}
        />
      }
    >
      <View style={styles.body}>{children}</View>
    </HomeList>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const catalogue = useCatalogueStore(state => state.catalogue);
  const locationStatus = useLocationStore(state => state.status);
  const origin = useReferencePoint();

  if (!origin && locationStatus === 'unprompted') {
    return <LocationPrompt />;
  }
  if (!catalogue) {
    return (
      <WaitingHome message="welcome">
        <CataloguePlaceholder />
      </WaitingHome>
    );
  }
  if (catalogue.churches.size === 0) {
    return (
      <WaitingHome message="welcome">
        <EmptyState
          icon={Church}
          title={t('home.empty.title')}
          message={t('home.empty.message')}
          action={{
            label: t('home.empty.action'),
            onPress: () => syncCatalogue(services),
          }}
        />
      </WaitingHome>
    );
  }
  if (origin) {
    return <NearbyHome catalogue={catalogue} origin={origin} />;
  }
  if (locationStatus === 'unknown' || locationStatus === 'locating') {
    return (
      <WaitingHome message="locating">
        <Skeleton />
      </WaitingHome>
    );
  }
  return <AlphabeticalHome catalogue={catalogue} />;
}

const styles = StyleSheet.create({ body: { paddingHorizontal: GUTTER } });
