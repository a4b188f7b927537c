import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Church } from '../../api/types';
import type { ChurchEntry } from '../../catalogue/catalogue';
import {
  getDenominationName,
  getGroupingName,
  getName,
  getTownName,
} from '../../catalogue/names';
import { Text, useJoinDetails } from '../../components/ui';
import { isolateForeignText } from '../../i18n/isolateForeignText';
import type { Language } from '../../i18n/language';
import { joinDetails } from '../../i18n/localizedText';
import { useLanguage } from '../../i18n/useLanguage';
import { SPACING } from '../../theme/tokens';

/** A longer name would take three lines at the title size. */
const MAX_TITLE_LENGTH = 36;

/** The address, followed by the town unless the address already names it. */
function formatAddress(
  church: Church,
  language: Language,
  separator: string,
): string {
  const { addressText, town, townAr } = church;
  const namesTown = [town, townAr].some(
    name => name && addressText.includes(name),
  );
  return [
    isolateForeignText(addressText, language),
    !namesTown && getTownName(church, language),
  ]
    .filter(Boolean)
    .join(separator);
}

export function ChurchHeading({ entry }: { entry: ChurchEntry }): ReactNode {
  const { church, grouping, denomination } = entry;
  const { t } = useTranslation();
  const language = useLanguage();
  const name = getName(church, language);
  const joinLines = useJoinDetails();
  const otherName = getName(church, language === 'ar' ? 'en' : 'ar');
  return (
    <View>
      <View style={styles.names}>
        <Text
          role="heading"
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          style={styles.name}
        >
          {name}
        </Text>
        {otherName !== name && (
          <Text
            variant="subheading"
            weight="regular"
            color="textSecondary"
            style={styles.name}
          >
            {otherName}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textSecondary" selectable>
        {joinLines([
          joinDetails([
            getDenominationName(denomination, language),
            getGroupingName(grouping, language, t),
          ]),
          formatAddress(church, language, t('common.listSeparator')),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  name: { flexShrink: 1 },
});
