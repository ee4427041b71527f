// Renders the launcher icons and launch images from src/assets/artwork.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium.js';

const ANDROID_MAIN = 'android/app/src/main';
const IOS_CATALOG = 'ios/FracTally/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

// An adaptive icon layer is 108 dp wide, of which a launcher shows 72 dp.
const LAYER_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const LEGACY_ICON_SIZE_DP = 48;
// The Android 12 splash screen shows the visible area at this size.
const LAUNCH_IMAGE_SIZE_DP = 192;

function readArtwork(fileName) {
  const svg = readFileSync(`src/assets/artwork/${fileName}`, 'base64');
  return `data:image/svg+xml;base64,${svg}`;
}

const mark = readArtwork('icon-mark.svg');
const background = readArtwork('icon-background.svg');

function listAndroidImages([density, scale]) {
  const mipmapDirectory = `${ANDROID_MAIN}/res/mipmap-${density}`;
  const legacyIcon = {
    size: LEGACY_ICON_SIZE_DP * scale,
    layers: [background, mark],
  };
  const adaptiveLayer = { size: LAYER_SIZE_DP * scale, isCropped: false };
  return [
    {
      ...legacyIcon,
      path: `${mipmapDirectory}/ic_launcher.png`,
      clipPath: 'inset(4% round 20%)',
    },
    {
      ...legacyIcon,
      path: `${mipmapDirectory}/ic_launcher_round.png`,
      clipPath: 'circle(46%)',
    },
    {
      ...adaptiveLayer,
      path: `${mipmapDirectory}/ic_launcher_foreground.png`,
      layers: [mark],
    },
    {
      ...adaptiveLayer,
      path: `${mipmapDirectory}/ic_launcher_background.png`,
      layers: [background],
    },
    {
      ...adaptiveLayer,
      path: `${mipmapDirectory}/ic_launcher_monochrome.png`,
      layers: [mark],
      filter: 'brightness(0)',
    },
    {
      path: `${ANDROID_MAIN}/res/drawable-${density}/launch_mark.png`,
      size: (LAUNCH_IMAGE_SIZE_DP * scale * LAYER_SIZE_DP) / VISIBLE_SIZE_DP,
      layers: [mark],
      isCropped: false,
    },
  ];
}

const images = [
  ...Object.entries(ANDROID_SCALES).flatMap(listAndroidImages),
  {
    path: `${ANDROID_MAIN}/ic_launcher-playstore.png`,
    size: 512,
    layers: [background, mark],
  },
  {
    // Chromium writes no alpha channel for a fully opaque image, which is what
    // App Store Connect requires. Xcode derives the smaller sizes.
    path: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    layers: [background, mark],
  },
  ...IOS_SCALES.map(scale => ({
    path: `${IOS_CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    size: LAUNCH_IMAGE_SIZE_DP * scale,
    layers: [mark],
  })),
];

async function renderImage(
  page,
  { path, size, layers, isCropped = true, clipPath = 'none', filter = 'none' },
) {
  const layerSize = isCropped ? (size * LAYER_SIZE_DP) / VISIBLE_SIZE_DP : size;
  const offset = (size - layerSize) / 2;
  const layerElements = layers.map(
    source =>
      `<img src="${source}" width="${layerSize}" style="position: absolute; inset: ${offset}px">`,
  );
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<div style="position: fixed; inset: 0; clip-path: ${clipPath}; filter: ${filter}">
      ${layerElements.join('')}
    </div>`,
  );
  // Rejects on malformed SVG, which would otherwise render as a blank layer.
  await page.$$eval('img', elements =>
    Promise.all(elements.map(element => element.decode())),
  );
  await page.screenshot({ path, omitBackground: true });
}

const browser = await chromium.launch({
  executablePath: findChromium(),
});
const page = await browser.newPage();
for (const image of images) {
  await renderImage(page, image);
}
await browser.close();
console.log(`Rendered ${images.length} images.`);
