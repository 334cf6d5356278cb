// Builds both release bundles, checks what they contain, and compiles them to Hermes bytecode.
import { execFileSync, execSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative, sep } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/bundle';
const FORBIDDEN_SOURCE = /^(dev|test|e2e|bench|server)\/|(^|\/)node_modules\/react-native-web\//;
const HERMESC_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

function buildBundle(platform, bundlePath, sourceMapPath) {
  mkdirSync(dirname(bundlePath), { recursive: true });
  const options = [
    `--platform ${platform} --entry-file index.js --dev false --minify false`,
    `--bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath} --assets-dest ${dirname(bundlePath)}`,
  ];
  execSync(`npx react-native bundle ${options.join(' ')}`, { stdio: 'inherit' });
}

function checkSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources
    .map(source => relative('.', source).replaceAll(sep, '/'))
    .filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists sources that must not ship:\n${forbiddenSources.join('\n')}`);
  }
}

/** Uses the compiler that React Native depends on, whose bytecode version matches its runtime. */
function compileBundle(bundlePath, bytecodePath) {
  const manifestPath = createRequire(import.meta.resolve('react-native')).resolve('hermes-compiler/package.json');
  const hermescPath = join(dirname(manifestPath), 'hermesc', HERMESC_PATHS[process.platform]);
  execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  buildBundle(platform, bundlePath, sourceMapPath);
  checkSources(sourceMapPath);
  compileBundle(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
