import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { MAP_SIZES, REFERENCE_HALO_OPACITY } from '../theme/map';
import { RADIUS } from '../theme/tokens';

export const ReferenceDot = memo(function ReferenceDotView() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.referencePoint')}
      style={styles.container}
    >
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  container: {
    width: MAP_SIZES.referenceHalo,
    height: MAP_SIZES.referenceHalo,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    opacity: REFERENCE_HALO_OPACITY,
  },
  dot: {
    width: MAP_SIZES.referenceDot,
    height: MAP_SIZES.referenceDot,
    borderRadius: RADIUS.pill,
    borderWidth: MAP_SIZES.referenceDotBorder,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
