// Generates the native interfaces of the app's Turbo Native Module and of its libraries, as native builds do.
import { execSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';

const OUTPUT_DIRECTORY = 'build/codegen';
const EXPECTED_FILE_NAMES = { android: 'NativeStoreBillingSpec.java', ios: 'QuillstepSpecs.h' };

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const [platform, expectedFileName] of Object.entries(EXPECTED_FILE_NAMES)) {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
  execSync(`npx react-native codegen --platform ${platform} --outputPath ${outputPath}`, { stdio: 'inherit' });

  // Codegen also exits with 0 when it finds no module in `codegenConfig.jsSrcsDir`.
  if (!readdirSync(outputPath, { recursive: true }).some(path => basename(path) === expectedFileName)) {
    throw new Error(`${outputPath} has no ${expectedFileName}. Check codegenConfig in package.json.`);
  }
}
