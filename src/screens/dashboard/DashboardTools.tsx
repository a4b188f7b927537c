import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffChurchSummary } from '../../api/types';
import { Columns } from '../../components/staff/Columns';
import {
  Badge,
  ChipRow,
  Icon,
  Text,
  Touchable,
  type IconGlyph,
} from '../../components/ui';
import { useStaffUser } from '../../staff/staffUserContext';
import { createStyles } from '../../theme/createStyles';
import { STAFF_SIZES } from '../../theme/staffSizes';
import { useTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

export function DashboardTools({
  churches,
}: {
  churches: StaffChurchSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useStaffUser();
  const openReportCount = churches.reduce(
    (total, church) => total + church.openReportCount,
    0,
  );
  return (
    <TileRow>
      <ToolTile
        icon={Inbox}
        label={t('staff.inbox.title')}
        openCount={openReportCount}
        onPress={() => navigation.navigate('Inbox')}
      />
      <ToolTile
        icon={FileSpreadsheet}
        label={t('staff.dashboard.spreadsheet')}
        onPress={() => navigation.navigate('Spreadsheet')}
      />
      {churches.length > 0 && (
        <ToolTile
          icon={ListChecks}
          label={t('staff.dashboard.bulk')}
          onPress={() => navigation.navigate('BulkActions')}
        />
      )}
      {role === 'admin' && (
        <ToolTile
          icon={ShieldCheck}
          label={t('staff.dashboard.admin')}
          onPress={() => navigation.navigate('Admin')}
        />
      )}
    </TileRow>
  );
}

/** With large text the tiles scroll sideways, so that the churches stay on the first screen. */
function TileRow({ children }: { children: ReactNode }): ReactNode {
  return useTheme().isLargeText ? (
    <ChipRow isScrollable>{children}</ChipRow>
  ) : (
    <Columns minWidth={STAFF_SIZES.minTileWidth}>{children}</Columns>
  );
}

interface ToolTileProps {
  icon: IconGlyph;
  label: string;
  openCount?: number;
  onPress(): void;
}

function ToolTile({
  icon,
  label,
  openCount = 0,
  onPress,
}: ToolTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={
        openCount > 0
          ? t('staff.dashboard.withOpenCount', { label, total: openCount })
          : label
      }
      onPress={onPress}
      style={styles.tile}
    >
      <Icon glyph={icon} color="accent" />
      {openCount > 0 && (
        <View style={styles.badge}>
          <Badge tone="danger" label={String(openCount)} />
        </View>
      )}
      <Text variant="caption" weight="medium" color="accent" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: isLargeText ? SPACING.md : SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentBackground,
  },
  // Out of the flow, so that the labels of all tiles line up.
  badge: { position: 'absolute', top: SPACING.xxs, end: SPACING.xxs },
}));
