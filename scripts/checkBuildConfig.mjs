// Gradle and Xcode run this before a release build, because react-native-config builds without its file.
import { existsSync, readFileSync } from 'node:fs';

const REQUIRED_VARIABLES = ['API_URL', 'PRIVACY_POLICY_URL', 'TERMS_OF_USE_URL', 'STORE_LISTING_URL'];

/** Follows react-native-config, which unlike `util.parseEnv` keeps a trailing "# comment" in the value. */
function readConfig(envFile) {
  const assignments = readFileSync(envFile, 'utf8').matchAll(/^(?:export +)?(\w+) *= *['"]?(.*?)['"]?$/gm);
  return Object.fromEntries([...assignments].map(([, name, value]) => [name, value]));
}

function isHttpsUrl(value) {
  return /^https:\/\/\S+$/.test(value) && URL.canParse(value);
}

function findErrors(envFile) {
  if (!existsSync(envFile)) {
    return [`${envFile} does not exist. A release build needs it to set ${REQUIRED_VARIABLES.join(', ')}.`];
  }
  const config = readConfig(envFile);
  return REQUIRED_VARIABLES.filter(name => !isHttpsUrl(config[name])).map(
    name => `${name} in ${envFile} must be an https:// URL, but is "${config[name] ?? ''}".`,
  );
}

for (const error of findErrors(process.env.ENVFILE || '.env')) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${error} See docs/releasing.md.`);
  process.exitCode = 1;
}
