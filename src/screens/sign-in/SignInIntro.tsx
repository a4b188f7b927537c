import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration, Stack, Text, type IconGlyph } from '../../components/ui';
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
  return (
    <Stack gap="sm" style={styles.intro}>
      {!isLargeText && <Illustration glyph={icon} />}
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
