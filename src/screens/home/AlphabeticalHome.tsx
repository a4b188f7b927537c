import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getChurchEntry, type LocalCatalogue } from '../../catalogue/catalogue';
import { sortChurchesByName } from '../../catalogue/sortChurchesByName';
import { DefaultTypesChip } from '../../components/church/DefaultTypesChip';
import { LocationNotice } from '../../components/church/LocationNotice';
import { NextServiceRow } from '../../components/church/NextServiceRow';
import { SectionTitle } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { GUTTER } from '../../theme/tokens';
import { Hero } from './Hero';
import { HomeList } from './HomeList';
import { ReferenceBar } from './ReferenceBar';
import { SectionHeader } from './SectionHeader';

/** Home without a reference point. */
export function AlphabeticalHome({
  catalogue,
}: {
  catalogue: LocalCatalogue;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const churches = useMemo(
    () => sortChurchesByName(catalogue, language),
    [catalogue, language],
  );
  return (
    <HomeList
      hero={
        <Hero
          topBar={<ReferenceBar />}
          label={t('home.hero.pickAreaLabel')}
          headline={t('home.hero.pickArea')}
          link={{
            title: t('home.hero.pickAreaAction'),
            details: [[t('home.hero.pickAreaHint')]],
            onPress: () => navigation.navigate('AreaPicker'),
          }}
        />
      }
      rows={{
        items: churches,
        getKey: church => church.id,
        renderItem: ({ item }) => (
          <NextServiceRow entry={getChurchEntry(catalogue, item)} />
        ),
      }}
    >
      <View style={styles.notice}>
        <LocationNotice />
      </View>
      <SectionHeader control={<DefaultTypesChip />}>
        <SectionTitle>{t('home.allChurches')}</SectionTitle>
      </SectionHeader>
    </HomeList>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: GUTTER } });
