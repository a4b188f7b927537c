import type { Roads } from '../../routing/graph/road-graph.js';

/** Areas whose traffic follows one daily pattern. The first match applies. */
const ZONE_BOXES = [
  { zone: 'beirut', lats: [33.86, 33.915], lons: [35.46, 35.545] },
  { zone: 'northern_suburbs', lats: [33.875, 33.945], lons: [35.545, 35.61] },
  { zone: 'keserwan_coast', lats: [33.945, 34.03], lons: [35.58, 35.66] },
  { zone: 'southern_suburbs', lats: [33.78, 33.875], lons: [35.45, 35.57] },
  { zone: 'mountain_suburbs', lats: [33.78, 34.03], lons: [35.57, 35.75] },
  { zone: 'coastal_cities', lats: [34.4, 34.47], lons: [35.8, 35.87] },
  { zone: 'coastal_cities', lats: [33.53, 33.59], lons: [35.35, 35.41] },
] as const;

export type Zone = (typeof ZONE_BOXES)[number]['zone'] | 'elsewhere';

export const ZONES: Zone[] = [
  ...new Set(ZONE_BOXES.map(box => box.zone)),
  'elsewhere',
];

export function getRoadZone(roads: Roads, road: number): Zone {
  const lat = roads.centreLats[road];
  const lon = roads.centreLons[road];
  const box = ZONE_BOXES.find(
    ({ lats, lons }) =>
      lat >= lats[0] && lat < lats[1] && lon >= lons[0] && lon < lons[1],
  );
  return box?.zone ?? 'elsewhere';
}
