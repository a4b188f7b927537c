import {
  isInLebanonBounds,
  normalizeWebsite,
  parseDecimal,
  type Coordinates,
  type PositionAccuracy,
} from '@naqous/domain';
import type { UseFormReturn } from 'react-hook-form';
import type { Schemas, StaffChurch } from '../../api/types';

export interface ChurchValues {
  nameEn: string;
  nameAr: string;
  groupingId: string;
  lat: string;
  lon: string;
  positionAccuracy: PositionAccuracy;
  town: string;
  townAr: string;
  addressText: string;
  phone: string;
  whatsapp: string;
  email: string;
  website: string;
  published: boolean;
}

export const POSITION_FIELDS = ['lat', 'lon', 'positionAccuracy'] as const;

export interface ChurchFieldsProps {
  form: UseFormReturn<ChurchValues>;
}

type ChurchFields = Omit<Schemas['ChurchCreate'], 'id'>;

export function toChurchValues(church: Partial<StaffChurch>): ChurchValues {
  return {
    nameEn: church.nameEn ?? '',
    nameAr: church.nameAr ?? '',
    groupingId: church.groupingId ?? '',
    lat: String(church.lat ?? ''),
    lon: String(church.lon ?? ''),
    positionAccuracy: church.positionAccuracy ?? 'exact',
    town: church.town ?? '',
    townAr: church.townAr ?? '',
    addressText: church.addressText ?? '',
    phone: church.phone ?? '',
    whatsapp: church.whatsapp ?? '',
    email: church.email ?? '',
    website: church.website ?? '',
    published: church.published ?? true,
  };
}

/** Null unless both texts are numbers within Lebanon's bounding box. */
export function parsePosition(
  latText: string,
  lonText: string,
): Coordinates | null {
  const position = {
    lat: parseDecimal(latText) ?? NaN,
    lon: parseDecimal(lonText) ?? NaN,
  };
  return isInLebanonBounds(position) ? position : null;
}

/** Requires `values` to have passed the form's validation. */
export function toChurchFields(values: ChurchValues): ChurchFields {
  const position = parsePosition(values.lat, values.lon);
  if (!position) {
    throw new Error('lat and lon must be validated before conversion');
  }
  return {
    ...position,
    nameEn: values.nameEn.trim() || null,
    nameAr: values.nameAr.trim() || null,
    groupingId: values.groupingId,
    positionAccuracy: values.positionAccuracy,
    town: values.town.trim(),
    townAr: values.townAr.trim() || null,
    addressText: values.addressText.trim(),
    phone: values.phone.trim() || null,
    whatsapp: values.whatsapp.trim() || null,
    email: values.email.trim() || null,
    website: normalizeWebsite(values.website) || null,
    published: values.published,
  };
}
