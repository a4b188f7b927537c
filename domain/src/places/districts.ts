import type { Coordinates } from '../geo/index.ts';

const REGIONS = {
  beirut: { region: 'Beirut', regionAr: 'بيروت' },
  mountLebanon: { region: 'Mount Lebanon', regionAr: 'جبل لبنان' },
  north: { region: 'North Lebanon', regionAr: 'لبنان الشمالي' },
  akkar: { region: 'Akkar', regionAr: 'عكار' },
  beqaa: { region: 'Beqaa', regionAr: 'البقاع' },
  baalbekHermel: { region: 'Baalbek-Hermel', regionAr: 'بعلبك - الهرمل' },
  south: { region: 'South Lebanon', regionAr: 'لبنان الجنوبي' },
  nabatieh: { region: 'Nabatieh', regionAr: 'النبطية' },
};

/** The position is that of the district's seat. */
export interface District extends Coordinates {
  name: string;
  nameAr: string;
  region: string;
  regionAr: string;
}

const DISTRICT_ROWS = [
  ['Beirut', 'بيروت', 'beirut', 33.8882, 35.5009],
  ['Aley', 'عاليه', 'mountLebanon', 33.8101, 35.5964],
  ['Baabda', 'بعبدا', 'mountLebanon', 33.8349, 35.5455],
  ['Chouf', 'الشوف', 'mountLebanon', 33.6947, 35.5817],
  ['Jbeil', 'جبيل', 'mountLebanon', 34.1204, 35.6471],
  ['Keserwan', 'كسروان', 'mountLebanon', 33.9823, 35.6382],
  ['Matn', 'المتن', 'mountLebanon', 33.8903, 35.5663],
  ['Batroun', 'البترون', 'north', 34.2563, 35.6581],
  ['Bsharri', 'بشري', 'north', 34.2494, 36.0106],
  ['Koura', 'الكورة', 'north', 34.2996, 35.808],
  ['Minieh-Danniyeh', 'المنية - الضنية', 'north', 34.4802, 35.9293],
  ['Tripoli', 'طرابلس', 'north', 34.4301, 35.8526],
  ['Zgharta', 'زغرتا', 'north', 34.3967, 35.8958],
  ['Akkar', 'عكار', 'akkar', 34.5433, 36.0777],
  ['Rashaya', 'راشيا', 'beqaa', 33.4991, 35.8378],
  ['West Beqaa', 'البقاع الغربي', 'beqaa', 33.6278, 35.7818],
  ['Zahle', 'زحلة', 'beqaa', 33.8491, 35.9027],
  ['Baalbek', 'بعلبك', 'baalbekHermel', 34.0052, 36.208],
  ['Hermel', 'الهرمل', 'baalbekHermel', 34.3972, 36.3861],
  ['Jezzine', 'جزين', 'south', 33.5423, 35.586],
  ['Saida', 'صيدا', 'south', 33.5626, 35.3678],
  ['Tyre', 'صور', 'south', 33.2741, 35.1925],
  ['Bint Jbeil', 'بنت جبيل', 'nabatieh', 33.121, 35.4305],
  ['Hasbaya', 'حاصبيا', 'nabatieh', 33.3979, 35.6842],
  ['Marjayoun', 'مرجعيون', 'nabatieh', 33.3642, 35.5862],
  ['Nabatieh', 'النبطية', 'nabatieh', 33.377, 35.4845],
] as const;

export type DistrictName = (typeof DISTRICT_ROWS)[number][0];

export const DISTRICTS: readonly (District & { name: DistrictName })[] =
  DISTRICT_ROWS.map(([name, nameAr, regionKey, lat, lon]) => ({
    name,
    nameAr,
    ...REGIONS[regionKey],
    lat,
    lon,
  }));
