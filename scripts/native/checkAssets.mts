import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { findCaptures, listFiles, projectDirectory, readText } from './projectFiles.mts';

const PNG_WIDTH_OFFSET = 16;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

interface ImageSet {
  images: { filename?: string; scale: string; size?: string }[];
}

/** Each font family of the theme needs a file of the same name, listed in UIAppFonts. */
export function checkFonts(): string[] {
  const fontFiles = listFiles('src/assets/fonts', /\.otf$/).map(filePath =>
    path.basename(filePath),
  );
  const themeFiles = findCaptures(readText('src/theme/tokens.ts'), /'(Pretendard[\w-]+)'/g).map(
    family => `${family}.otf`,
  );
  const { UIAppFonts } = plist.parse(readText('ios/Earshot/Info.plist')) as {
    UIAppFonts: string[];
  };
  return [
    ...[...themeFiles, ...UIAppFonts]
      .filter(file => !fontFiles.includes(file))
      .map(file => `src/assets/fonts lacks ${file}`),
    ...fontFiles.filter(file => !UIAppFonts.includes(file)).map(file => `UIAppFonts lacks ${file}`),
  ];
}

/** Every image slot needs a file, and an app icon must be opaque and have the slot's size. */
export function checkImageSets(): string[] {
  return listFiles(
    'ios/Earshot/Images.xcassets',
    /\.(appiconset|imageset)\/Contents\.json$/,
  ).flatMap(contentsPath =>
    (JSON.parse(readText(contentsPath)) as ImageSet).images.flatMap(({ filename, scale, size }) => {
      if (!filename) return [`${contentsPath} has a slot without a file`];
      const png = readFileSync(path.join(projectDirectory, path.dirname(contentsPath), filename));
      if (!size) return [];
      const expectedWidth = parseFloat(size) * parseFloat(scale);
      const isValid =
        png.readUInt32BE(PNG_WIDTH_OFFSET) === expectedWidth &&
        png[PNG_COLOR_TYPE_OFFSET] === PNG_COLOR_TYPE_RGB;
      return isValid ? [] : [`${filename} must be an RGB image ${expectedWidth} pixels wide`];
    }),
  );
}
