import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SCRIPT_PATH = join(__dirname, '../scripts/checkBuildConfig.mjs');
const LINK_LINES = [
  'PRIVACY_POLICY_URL=https://example.com/legal#privacy',
  'TERMS_OF_USE_URL=https://example.com/terms',
  'STORE_LISTING_URL=https://example.com/download?app=quillstep',
];

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'quillstep-config-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function runCheck(envFile) {
  return spawnSync(process.execPath, [SCRIPT_PATH], { env: { ENVFILE: envFile }, encoding: 'utf8' });
}

function writeEnvFile(apiUrlLine) {
  const envFile = join(directory, '.env');
  writeFileSync(envFile, [apiUrlLine, ...LINK_LINES].join('\n'));
  return envFile;
}

it.each(['API_URL=https://api.example.com', 'export API_URL = "https://api.example.com"'])('accepts %s', line => {
  expect(runCheck(writeEnvFile(line))).toMatchObject({ status: 0, stderr: '' });
});

it.each([
  'API_URL=',
  'API_URL=http://api.example.com',
  'API_URL=api.example.com',
  'API_URL=https://api.example.com/ # production',
  '# API_URL=https://api.example.com',
])('rejects %s and names the variable', line => {
  expect(runCheck(writeEnvFile(line))).toMatchObject({ status: 1, stderr: expect.stringMatching(/^error: API_URL/) });
});

it('rejects a missing file', () => {
  const result = runCheck(join(directory, '.env'));

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('.env does not exist') });
});
