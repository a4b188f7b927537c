import { UNSPECIFIED_DENOMINATION_CODE } from '@naqous/domain';
import type { TFunction } from 'i18next';
import type { Denomination, Grouping } from '../api/types';
import type { Language } from '../i18n/language';
import { joinDetails, pickLocalized } from '../i18n/localizedText';
import type { ChurchEntry } from './catalogue';

export function getName(
  { nameEn, nameAr }: { nameEn: string | null; nameAr: string | null },
  language: Language,
): string {
  return pickLocalized(language, nameEn, nameAr);
}

export function getTownName(
  { town, townAr }: { town: string | null; townAr: string | null },
  language: Language,
): string {
  return pickLocalized(language, town, townAr);
}

/** Null for the denomination that stands for "not specified". */
export function getDenominationName(
  denomination: Denomination,
  language: Language,
): string | null {
  return denomination.code === UNSPECIFIED_DENOMINATION_CODE
    ? null
    : getName(denomination, language);
}

/** Null for a holding group of imports, which is not a real diocese. */
export function getGroupingName(
  grouping: Grouping,
  language: Language,
  t: TFunction,
): string | null {
  if (grouping.isUnassigned) {
    return null;
  }
  const name = getName(grouping, language);
  // Arabic names already include their title, as may a name that an admin typed.
  const needsTitle =
    grouping.kind === 'diocese' &&
    !/diocese|eparchy|vicariate|patriarchate/i.test(name);
  return needsTitle ? t('church.diocese', { name }) : name;
}

function getAffiliationName(
  { grouping, denomination }: Pick<ChurchEntry, 'grouping' | 'denomination'>,
  language: Language,
  t: TFunction,
): string | null {
  return (
    getGroupingName(grouping, language, t) ??
    getDenominationName(denomination, language)
  );
}

/** For example, "Sarba · Diocese of Sarba". */
export function describeChurch(
  entry: ChurchEntry,
  language: Language,
  t: TFunction,
): string {
  return joinDetails([
    getTownName(entry.church, language),
    getAffiliationName(entry, language, t),
  ]);
}
