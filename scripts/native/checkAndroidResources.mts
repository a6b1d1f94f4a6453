import { findCaptures, listFiles, readText } from './projectFiles.mts';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/earshot/phrasebook`;

/** Returns each resource as `type/name`. */
function listDefinedResources(): string[] {
  return listFiles(`${MAIN_DIRECTORY}/res`).flatMap(filePath => {
    const [, type, name] = /\/res\/([a-z]+)[^/]*\/(\w+)\./.exec(filePath) ?? [];
    const xml = filePath.endsWith('.xml') ? readText(filePath) : '';
    if (type !== 'values') return [`${type}/${name}`, ...findCaptures(xml, /@\+(id\/\w+)/g)];
    return [...xml.matchAll(/<(bool|string|color|style) name="(\w+)"/g)].map(
      ([, valueType, valueName]) => `${valueType}/${valueName}`,
    );
  });
}

function listReferencedResources(filePath: string): string[] {
  const text = readText(filePath);
  if (filePath.endsWith('.kt')) {
    return findCaptures(text, /(?<![\w.])R\.(\w+\.\w+)/g).map(name => name.replace('.', '/'));
  }
  // AppCompat defines the resources that start with abc_.
  return findCaptures(text, /[">]@([a-z]+\/(?!abc_)\w+)/g);
}

export function checkAndroidResources(): string[] {
  const definedResources = listDefinedResources();
  const sourcePaths = listFiles(MAIN_DIRECTORY, /\.(kt|xml)$/);
  const classNames = findCaptures(
    readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`),
    /android:name="(\.[\w.]+)"/g,
  );
  return [
    ...sourcePaths.flatMap(filePath =>
      listReferencedResources(filePath)
        .filter(resource => !definedResources.includes(resource))
        .map(resource => `${filePath} refers to the undefined resource ${resource}`),
    ),
    ...classNames
      .filter(name => !sourcePaths.includes(`${PACKAGE_DIRECTORY}${name.replaceAll('.', '/')}.kt`))
      .map(name => `the manifest names class ${name}, which has no source file`),
  ];
}
