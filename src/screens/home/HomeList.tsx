import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import {
  FlatList,
  RefreshControl,
  View,
  type ListRenderItem,
} from 'react-native';
import { syncCatalogue } from '../../catalogue/syncCatalogue';
import { LastUpdatedBanner } from '../../components/church/LastUpdatedBanner';
import { refreshLocation } from '../../nearby/locationActions';
import { useServices } from '../../platform/services';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, SIZE, SPACING } from '../../theme/tokens';
import { SkyFrame } from './SkyFrame';
import { useSky } from './useSky';

interface HomeListProps<Item> {
  hero: ReactNode;
  rows?: {
    items: readonly Item[];
    getKey(item: Item): string;
    renderItem: ListRenderItem<Item>;
  };
  /** Runs on a pull, besides the sync and the position refresh. */
  onRefresh?(): void;
  /** Shown between the hero and the rows. */
  children: ReactNode;
}

function RowSeparator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** The page of every Home state but the map: a hero over a list that pulls to refresh. */
export function HomeList<Item>({
  hero,
  rows,
  onRefresh,
  children,
}: HomeListProps<Item>): ReactNode {
  const services = useServices();
  const styles = useStyles();
  const sky = useSky();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    onRefresh?.();
    refreshLocation(services);
    await syncCatalogue(services);
    setIsRefreshing(false);
  }

  return (
    <SkyFrame>
      <FlatList
        ref={listRef}
        testID="home-list"
        data={rows?.items}
        keyExtractor={rows?.getKey}
        renderItem={rows?.renderItem}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <View style={styles.header}>
            {hero}
            <LastUpdatedBanner style={styles.banner} />
            {children}
          </View>
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={sky.text}
          />
        }
        contentContainerStyle={styles.content}
      />
    </SkyFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    paddingBottom: SPACING.lg,
    backgroundColor: colors.background,
  },
  header: { gap: SPACING.lg },
  banner: { marginHorizontal: GUTTER },
  separator: {
    height: SIZE.border,
    marginHorizontal: GUTTER,
    backgroundColor: colors.divider,
  },
}));
