import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { findCaptures, listFiles, projectDirectory, readText } from './projectFiles.mts';

const PROJECT_PATH = 'ios/Earshot.xcodeproj/project.pbxproj';
const SCHEME_PATH = 'ios/Earshot.xcodeproj/xcshareddata/xcschemes/Earshot.xcscheme';
const BUILT_FILE_PATTERN = /\.(swift|mm|xcprivacy|otf)$/;

type Reference = { value: string };

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: Reference[];
  buildPhases?: Reference[];
  buildSettings?: Record<string, string>;
}

type ProjectObjects = Map<string, ProjectObject>;

// The package has no type declarations.
const xcode = createRequire(import.meta.url)('xcode') as {
  project(projectPath: string): {
    parseSync(): { hash: { project: { objects: Record<string, Record<string, ProjectObject>> } } };
  };
};

function readObjects(): ProjectObjects {
  const { objects } = xcode.project(path.join(projectDirectory, PROJECT_PATH)).parseSync()
    .hash.project;
  const entries = Object.values(objects).flatMap(section => Object.entries(section));
  return new Map(entries.filter(([id]) => !id.endsWith('_comment')));
}

/** Groups in this project have no path of their own, so `quotedPath` is relative to ios/. */
function toProjectPath(quotedPath = ''): string {
  return path.posix.join('ios', quotedPath.replaceAll('"', ''));
}

function findDanglingIds(objects: ProjectObjects): string[] {
  return [PROJECT_PATH, SCHEME_PATH].flatMap(filePath =>
    findCaptures(readText(filePath), /\b([0-9A-F]{24})\b/g)
      .filter(id => !objects.has(id))
      .map(id => `${filePath} refers to the undefined object ${id}`),
  );
}

function findMissingFiles(objects: ProjectObjects): string[] {
  return (
    [...objects.values()]
      .flatMap(({ isa, sourceTree, path: filePath, buildSettings }) =>
        isa === 'PBXFileReference' && sourceTree === '"<group>"'
          ? [filePath]
          : [buildSettings?.INFOPLIST_FILE, buildSettings?.CODE_SIGN_ENTITLEMENTS],
      )
      // `pod install` creates the files under Target Support Files.
      .filter(filePath => filePath && !filePath.includes('Target Support Files'))
      .map(toProjectPath)
      .filter(filePath => !existsSync(path.join(projectDirectory, filePath)))
      .map(filePath => `the project names ${filePath}, which does not exist`)
  );
}

function listBuiltFiles(objects: ProjectObjects, targetName: string): string[] {
  const target = [...objects.values()].find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );
  return (target?.buildPhases ?? [])
    .flatMap(phase => objects.get(phase.value)?.files ?? [])
    .map(buildFile =>
      toProjectPath(objects.get(objects.get(buildFile.value)?.fileRef ?? '')?.path),
    );
}

function findUnbuiltFiles(objects: ProjectObjects): string[] {
  const listSources = (...directories: string[]) =>
    directories.flatMap(directory => listFiles(directory, BUILT_FILE_PATTERN));
  const expectedFilesByTarget = {
    Earshot: [
      ...listSources('ios/Earshot', 'ios/Shared', 'src/assets/fonts'),
      'ios/Earshot/Images.xcassets',
      'ios/EarshotWidget.appex',
    ],
    EarshotWidget: listSources('ios/EarshotWidget', 'ios/Shared'),
  };
  return Object.entries(expectedFilesByTarget).flatMap(([targetName, expectedFiles]) => {
    const builtFiles = listBuiltFiles(objects, targetName);
    return expectedFiles
      .filter(filePath => !builtFiles.includes(filePath))
      .map(filePath => `${filePath} is in no build phase of target ${targetName}`);
  });
}

export function checkXcodeProject(): string[] {
  const objects = readObjects();
  return [...findDanglingIds(objects), ...findMissingFiles(objects), ...findUnbuiltFiles(objects)];
}
