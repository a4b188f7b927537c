import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChurchEntry } from '../../catalogue/catalogue';
import { LastUpdatedBanner } from '../../components/church/LastUpdatedBanner';
import { Group, Row, Stack } from '../../components/ui';
import { listContacts } from '../../contacts/contactUrls';
import { createStyles } from '../../theme/createStyles';
import {
  GUTTER,
  SCROLL_EVENT_INTERVAL_MS,
  SIZE,
  SPACING,
} from '../../theme/tokens';
import { VISITOR_SIZE } from '../../theme/visitorSizes';
import { ChurchHeading } from './ChurchHeading';
import { ContactTiles } from './ContactTiles';
import { DetailBar } from './DetailBar';
import { Journey } from './Journey';
import { MapHeader } from './MapHeader';
import { Timetable } from './Timetable';

/** The scroll offset at which the map has left the space behind the bar. */
const MAP_HIDDEN_OFFSET = VISITOR_SIZE.detailMap - SIZE.row;

export function ChurchPage({ entry }: { entry: ChurchEntry }): ReactNode {
  const { church } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isMapHidden, setIsMapHidden] = useState(false);
  return (
    <View style={styles.page}>
      <DetailBar entry={entry} isOpaque={isMapHidden} />
      <ScrollView
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setIsMapHidden(nativeEvent.contentOffset.y > MAP_HIDDEN_OFFSET)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <MapHeader church={church} />
        <View style={styles.content}>
          <Stack gap="md">
            <ChurchHeading entry={entry} />
            <Journey church={church} />
            <ContactTiles contacts={listContacts(church)} />
            <LastUpdatedBanner />
          </Stack>
          <Timetable entry={entry} />
          <Group>
            <Row
              icon={Flag}
              title={t('church.report.link')}
              subtitle={t('church.report.linkHint')}
              onPress={() =>
                navigation.navigate('Report', { churchId: church.id })
              }
            />
          </Group>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
}));
