import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../components/ui';
import { createStyles } from '../theme/createStyles';
import { ATTRIBUTION_MAX_TEXT_SCALE, ATTRIBUTION_OPACITY } from '../theme/map';
import { GUTTER, RADIUS, SPACING } from '../theme/tokens';
import type { Viewport } from './camera';

interface MapControlsProps {
  viewport: Viewport;
  /** Without it there are no zoom buttons. */
  onZoom?(zoomChange: number): void;
}

/** The zoom buttons and the attribution, which the data's licence requires on every map. */
export function MapControls({
  viewport,
  onZoom,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { bottom: viewport.bottomInset },
      ]}
    >
      <View style={styles.attribution}>
        <Text
          variant="micro"
          weight="regular"
          color="textSecondary"
          maxScale={ATTRIBUTION_MAX_TEXT_SCALE}
        >
          {t('map.attribution')}
        </Text>
      </View>
      {onZoom && (
        <View style={styles.zoomButtons}>
          <IconButton
            isFloating
            glyph={Plus}
            label={t('map.zoomIn')}
            onPress={() => onZoom(1)}
          />
          <IconButton
            isFloating
            glyph={Minus}
            label={t('map.zoomOut')}
            onPress={() => onZoom(-1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  attribution: {
    flexShrink: 1,
    margin: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
    opacity: ATTRIBUTION_OPACITY,
    pointerEvents: 'none',
  },
  zoomButtons: { gap: SPACING.sm, marginEnd: GUTTER, marginBottom: SPACING.md },
}));
