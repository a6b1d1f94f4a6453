// Checks what can be checked without Xcode or the Android SDK. Nothing here compiles native code.
import { checkAndroidResources } from './checkAndroidResources.mts';
import { checkFonts, checkImageSets } from './checkAssets.mts';
import { checkAutolinking } from './checkAutolinking.mts';
import { checkCodegen } from './checkCodegen.mts';
import {
  checkDiallerQuery,
  checkForegroundLocation,
  checkReleaseHooks,
  checkStatusBar,
} from './checkDeclarations.mts';
import { checkPatches } from './checkPatches.mts';
import { checkSourceSyntax, checkXmlSyntax } from './checkSyntax.mts';
import { checkWidgetContract } from './checkWidgetContract.mts';
import { checkXcodeProject } from './checkXcodeProject.mts';

const CHECKS: Record<string, () => string[]> = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'Swift and Kotlin syntax': checkSourceSyntax,
  'plists and XML': checkXmlSyntax,
  'Xcode project': checkXcodeProject,
  'Android resources': checkAndroidResources,
  fonts: checkFonts,
  'iOS images': checkImageSets,
  patches: checkPatches,
  'widget contract': checkWidgetContract,
  'foreground location': checkForegroundLocation,
  'status bar': checkStatusBar,
  'dialler query': checkDiallerQuery,
  'release hooks': checkReleaseHooks,
};

function runCheck(check: () => string[]): string[] {
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
}

for (const [name, check] of Object.entries(CHECKS)) {
  const problems = runCheck(check);
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  problems.forEach(problem => console.log(`     ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}
