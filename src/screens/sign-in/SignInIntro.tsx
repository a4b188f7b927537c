import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Illustration, Stack, Text, type IconGlyph } from '../../components/ui';
import { STAFF_SIZES } from '../../theme/staffSizes';
import { useTheme } from '../../theme/theme';

interface SignInIntroProps {
  icon: IconGlyph;
  title: string;
  message: string;
}

export function SignInIntro({
  icon,
  title,
  message,
}: SignInIntroProps): ReactNode {
  const { isLargeText } = useTheme();
  const isWindowTall =
    useWindowDimensions().height >= STAFF_SIZES.minIllustratedWindowHeight;
  return (
    <Stack gap="sm" style={styles.intro}>
      {isWindowTall && !isLargeText && <Illustration glyph={icon} />}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ intro: { alignItems: 'center' } });
