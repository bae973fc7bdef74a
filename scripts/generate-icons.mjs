// Renders the launcher icons and launch images of both platforms from one SVG.
import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';

const SOURCE_PATH = 'assets/icon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Porchlight/Images.xcassets';

/** In SVG units: the whole adaptive canvas, and the part that launchers show. */
const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;
const PIXELS_PER_UNIT = 16;
const SVG_DPI = 72;

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

/** In dp or points. */
const ADAPTIVE_ICON_SIZE = 108;
const LEGACY_ICON_SIZE = 48;
const LAUNCH_IMAGE_SIZE = 288;

function renderCanvas(stylesheet) {
  const density = SVG_DPI * PIXELS_PER_UNIT;
  return sharp(SOURCE_PATH, {density, svg: {stylesheet}}).toBuffer();
}

function cropToVisibleArea(canvas) {
  const size = VISIBLE_SIZE * PIXELS_PER_UNIT;
  const offset = ((CANVAS_SIZE - VISIBLE_SIZE) / 2) * PIXELS_PER_UNIT;
  const area = {left: offset, top: offset, width: size, height: size};
  return sharp(canvas).extract(area);
}

async function writePng(image, pixelSize, path) {
  await mkdir(dirname(path), {recursive: true});
  await sharp(image).resize(pixelSize).png({compressionLevel: 9}).toFile(path);
}

const background = await renderCanvas('#glow, #lamp {display: none}');
const foreground = await renderCanvas('#sky {display: none}');
// Android reads only the alpha channel of the monochrome layer.
const monochrome = await renderCanvas('#sky, #glow, #glass {display: none}');
const legacyIcon = await cropToVisibleArea(
  await renderCanvas('#sky {clip-path: url(#legacy-outline)}'),
).toBuffer();
// The App Store rejects an icon that has an alpha channel.
const iosIcon = await cropToVisibleArea(await renderCanvas())
  .removeAlpha()
  .toBuffer();

const androidImages = [
  ['mipmap', 'ic_launcher', legacyIcon, LEGACY_ICON_SIZE],
  ['mipmap', 'ic_launcher_background', background, ADAPTIVE_ICON_SIZE],
  ['mipmap', 'ic_launcher_foreground', foreground, ADAPTIVE_ICON_SIZE],
  ['mipmap', 'ic_launcher_monochrome', monochrome, ADAPTIVE_ICON_SIZE],
  ['drawable', 'launch_image', foreground, LAUNCH_IMAGE_SIZE],
];
for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [type, name, image, size] of androidImages) {
    const path = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
    await writePng(image, size * scale, path);
  }
}

await writePng(iosIcon, 1024, `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
for (const scale of IOS_SCALES) {
  const path = `${IOS_ASSETS}/LaunchLamp.imageset/LaunchLamp@${scale}x.png`;
  await writePng(foreground, LAUNCH_IMAGE_SIZE * scale, path);
}
