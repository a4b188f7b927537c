import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../src/i18n/i18n';

/** react-native-web takes the layout direction from `dir` attributes. */
export function DirectionRoot({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const webProps = { dir: i18n.dir(language) };

  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = i18n.dir(language);
  }, [language]);

  return (
    <View style={styles.root} {...webProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
