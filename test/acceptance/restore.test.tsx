import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createBackup } from '../../src/export/backup';
import { buildAnswer, buildChapter, buildContent, buildStory, TIMESTAMP } from '../builders';
import { buildPickedFile, buildRecords } from '../exportFiles';
import { advanceTime, launchSeededApp, pressButton, relaunchApp, selectTab } from '../renderApp';

const alderLane = buildContent({ answers: [buildAnswer()], chapters: [buildChapter({ draft: 'We left.' })] });
const saltRoad = buildContent({ story: buildStory({ id: randomUUID(), title: 'The Salt Road' }) });

function buildBackup(stories) {
  return createBackup(
    stories.map(content => ({ records: buildRecords(content), isUnlocked: false })),
    new Date(TIMESTAMP),
  );
}

async function openRestore(stories = []) {
  const device = await launchSeededApp({ stories, isLocked: true });
  await selectTab('Account');
  await pressButton('Restore from a backup');
  return device;
}

async function pickFile(device, file) {
  device.services.files.pickFile.mockResolvedValueOnce(file);
  await pressButton('Choose a backup');
}

const pickBackup = (device, stories) => pickFile(device, buildPickedFile(buildBackup(stories)));

it('shows what a backup holds', async () => {
  await pickBackup(await openRestore(), [alderLane]);

  expect(screen.getByText('1 chapter · 1 answer · 5 words')).toBeOnTheScreen();
});

it('restores two stories without a purchase, and keeps them after a relaunch', async () => {
  const device = await openRestore();
  await pickBackup(device, [alderLane, saltRoad]);

  await pressButton('Restore');
  await relaunchApp(device);

  expect(screen.getAllByRole('button', { name: /^Options for/ })).toHaveLength(2);
});

it('skips a story that is already on the device', async () => {
  await pickBackup(await openRestore([alderLane]), [alderLane, saltRoad]);

  await pressButton('Restore');
  await pressButton('Go to Library');

  expect(screen.getAllByRole('button', { name: /^Options for/ })).toHaveLength(2);
});

it('offers no Restore button when every story is already on the device', async () => {
  await pickBackup(await openRestore([alderLane]), [alderLane]);

  expect(screen.getByText('Everything is already here')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).not.toBeOnTheScreen();
});

it('says that a restored story is in Trash', async () => {
  await pickBackup(await openRestore(), [buildContent({ story: buildStory({ deletedAt: TIMESTAMP }) })]);

  await pressButton('Restore');

  expect(screen.getByText(/1 story is in Trash/)).toBeOnTheScreen();
});

it('shows progress until a failed write has been retried', async () => {
  const device = await openRestore();
  await pickBackup(device, [alderLane]);
  jest.spyOn(device.services.keyValueStorage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Restore');
  expect(screen.getByText(/^Restoring story 1 of 1/)).toBeOnTheScreen();

  await advanceTime(3_000);
  expect(screen.getByText('1 story restored')).toBeOnTheScreen();
});

it('stays on the first step when the picker is cancelled', async () => {
  await pickFile(await openRestore(), null);

  expect(screen.getByText('Bring your stories back')).toBeOnTheScreen();
});

it('reports a picker that fails', async () => {
  const device = await openRestore();
  device.services.files.pickFile.mockRejectedValueOnce(new Error('EACCES'));

  await pressButton('Choose a backup');

  expect(screen.getByText(/^This file couldn’t be opened/)).toBeOnTheScreen();
});

it.each([
  ['a truncated file', buildPickedFile(buildBackup([alderLane, saltRoad]).slice(0, -40)), /is incomplete/],
  ['another app’s JSON', buildPickedFile('{"notes":[]}'), /from another app/],
  ['the Markdown export', buildPickedFile('# Alder Lane\n\nWe left.'), /the Markdown copy/],
  ['a newer format', buildPickedFile('{"formatVersion":2,"stories":[]}'), /a newer Quillstep/],
  ['an oversized file', { ...buildPickedFile(''), byteCount: 100_000_001 }, /larger than 100 MB/],
  ['an empty backup', buildPickedFile(buildBackup([])), /has no stories/],
])('rejects %s with its own message, and stores nothing', async (_description, file, expectedMessage) => {
  const device = await openRestore();
  const setMany = jest.spyOn(device.services.keyValueStorage, 'setMany');

  await pickFile(device, file);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(setMany).not.toHaveBeenCalled();
});
