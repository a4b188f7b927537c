export interface Sky {
  isDark: boolean;
  /** Gradient stops from the zenith to the horizon. */
  top: string;
  middle: string;
  horizon: string;
  farRidge: string;
  nearRidge: string;
  ground: string;
  window: string;
  /** For text on the gradient. */
  text: string;
  groundText: string;
  groundTextSecondary: string;
  hasStars: boolean;
}

const ON_GROUND = { groundText: '#FFFFFF', groundTextSecondary: '#DCE4F2' };
const LIGHT_SKY = { ...ON_GROUND, isDark: false, text: '#0E1B2B' };
const DARK_SKY = { ...ON_GROUND, isDark: true, text: '#FFFFFF' };

export const SKIES = {
  dawn: {
    ...LIGHT_SKY,
    top: '#9DB4E3',
    middle: '#E6C8D2',
    horizon: '#FCDDB4',
    farRidge: '#C3AEC0',
    nearRidge: '#8A82AA',
    ground: '#343A68',
    window: '#FCDDB4',
    hasStars: false,
  },
  day: {
    ...LIGHT_SKY,
    top: '#86B7EB',
    middle: '#B5D3F1',
    horizon: '#DCEAF6',
    farRidge: '#A9C2DD',
    nearRidge: '#6F94BD',
    ground: '#1D4370',
    window: '#DCEAF6',
    hasStars: false,
  },
  /** The day in the dark theme. */
  dimDay: {
    ...DARK_SKY,
    top: '#163357',
    middle: '#27548A',
    horizon: '#4274AB',
    farRidge: '#2F5888',
    nearRidge: '#20416B',
    ground: '#132945',
    window: '#9CC0E8',
    hasStars: false,
  },
  dusk: {
    ...DARK_SKY,
    top: '#252655',
    middle: '#5A426F',
    horizon: '#A25F5E',
    farRidge: '#5C456F',
    nearRidge: '#3A2F58',
    ground: '#1B1A38',
    window: '#F6C871',
    hasStars: false,
  },
  night: {
    ...DARK_SKY,
    top: '#0C1330',
    middle: '#1B2A55',
    horizon: '#3A4E86',
    farRidge: '#2A3968',
    nearRidge: '#1D2950',
    ground: '#111936',
    window: '#F6C871',
    hasStars: true,
  },
} satisfies Record<string, Sky>;

const HOUR_MS = 3_600_000;
const YEAR_MS = 365.2422 * 24 * HOUR_MS;
const JUNE_SOLSTICE_MS = Date.UTC(2025, 5, 21);
const BEIRUT_SOLAR_NOON_UTC_HOUR = 9.63;
/** Half of Beirut's daylight lasts 6 hours, give or take this much at a solstice. */
const SEASONAL_SWING_HOURS = 1.13;
const TWILIGHT_HOURS = 1;

/** Follows the sun over Beirut, to about 20 minutes, whatever the phone's zone. */
export function getSky(now: Date, isDarkTheme: boolean): Sky {
  const yearAngle =
    (2 * Math.PI * (now.getTime() - JUNE_SOLSTICE_MS)) / YEAR_MS;
  const halfDayHours = 6 + SEASONAL_SWING_HOURS * Math.cos(yearAngle);
  const hoursFromNoon =
    ((now.getTime() / HOUR_MS) % 24) - BEIRUT_SOLAR_NOON_UTC_HOUR;
  const hoursIntoNight = Math.abs(hoursFromNoon) - halfDayHours;
  if (hoursIntoNight > TWILIGHT_HOURS) {
    return SKIES.night;
  }
  if (hoursIntoNight < -TWILIGHT_HOURS) {
    return isDarkTheme ? SKIES.dimDay : SKIES.day;
  }
  return hoursFromNoon < 0 && !isDarkTheme ? SKIES.dawn : SKIES.dusk;
}
