import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Canvas } from '@napi-rs/canvas';
import { PNG } from 'pngjs';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../../src/theme/palette';
import { drawAppIcon } from './bell';
import { drawPin, drawReferenceDot, MARKER_PIXEL_RATIO } from './markers';
import { createBellDrawable } from './vectorDrawables';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Naqous/Images.xcassets';
const LAUNCHER_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const RGB_COLOR_TYPE = 2;

function writeAsset(filePath: string, content: Buffer | string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function writeImage(filePath: string, canvas: Canvas): void {
  writeAsset(filePath, canvas.toBuffer('image/png'));
}

function writeAndroidIcons(): void {
  // Android 7 has no adaptive icons.
  for (const [density, size] of Object.entries(LAUNCHER_SIZES)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    writeImage(`${directory}/ic_launcher.png`, drawAppIcon(size, 0.2));
    writeImage(`${directory}/ic_launcher_round.png`, drawAppIcon(size, 0.5));
  }
  writeAsset(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    createBellDrawable({ sizeDp: 108, scale: 0.9 }),
  );
  writeAsset(
    `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    createBellDrawable({ sizeDp: 24, scale: 1.85, color: '#FFFFFF' }),
  );
}

function writeIosIcons(): void {
  // The App Store rejects an icon that has an alpha channel.
  const icon = PNG.sync.read(drawAppIcon(1024, 0).toBuffer('image/png'));
  writeAsset(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    PNG.sync.write(icon, { colorType: RGB_COLOR_TYPE }),
  );
  writeImage(
    `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon.png`,
    drawAppIcon(384, 0.5),
  );
}

function writeMarkers(): void {
  for (const [scheme, colors] of Object.entries({
    light: LIGHT_PALETTE,
    dark: DARK_PALETTE,
  })) {
    const markers = {
      reference: drawReferenceDot(colors),
      exact: drawPin(colors, false, false),
      'exact-selected': drawPin(colors, false, true),
      approximate: drawPin(colors, true, false),
      'approximate-selected': drawPin(colors, true, true),
    };
    for (const [name, canvas] of Object.entries(markers)) {
      writeImage(
        `assets/markers/${scheme}-${name}@${MARKER_PIXEL_RATIO}x.png`,
        canvas,
      );
    }
  }
}

writeAndroidIcons();
writeIosIcons();
writeMarkers();
