import path from 'node:path';
import { GlobalFonts } from '@napi-rs/canvas';

const FONT_DIRECTORY = path.resolve(__dirname, '../../../assets/fonts');

export const TOWN_FONT_FAMILY = 'IBMPlexSansArabic-Medium';
export const CITY_FONT_FAMILY = 'IBMPlexSansArabic-SemiBold';

export function registerFonts(): void {
  for (const family of [TOWN_FONT_FAMILY, CITY_FONT_FAMILY]) {
    GlobalFonts.registerFromPath(
      path.join(FONT_DIRECTORY, `${family}.ttf`),
      family,
    );
  }
}
