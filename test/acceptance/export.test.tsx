import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { buildAnswer, buildChapter, buildContent, buildStory, generateWords, TIMESTAMP } from '../builders';
import {
  advanceTime,
  launchSeededApp,
  pressButton,
  pressControl,
  relaunchApp,
  selectTab,
  typeText,
} from '../renderApp';

const alderLane = buildContent({
  chapters: [buildChapter({ draft: 'We left.' }), buildChapter({ order: 1, draft: 'Nobody waved.' })],
});
const saltRoad = buildContent({
  story: buildStory({ id: randomUUID(), title: 'The Salt Road' }),
  chapters: [buildChapter({ draft: 'The tide was out.' })],
});
const storyWithoutChapters = buildContent({ story: buildStory({ id: randomUUID(), title: 'Cork' }) });
const trashedStory = buildContent({
  story: buildStory({ id: randomUUID(), title: 'Old notes', deletedAt: TIMESTAMP }),
});

async function openExport(stories) {
  const device = await launchSeededApp({ stories, isLocked: true });
  await selectTab('Account');
  await pressButton('Export your writing');
  return device;
}

async function shareFiles() {
  await pressButton(/^Share \d+ files?$/);
  await advanceTime(100);
}

const listFileNames = device => device.sharedFiles.map(file => file.name);
const getFileContent = (device, extension) => device.sharedFiles.find(file => file.name.endsWith(extension)).content;

it('offers a Markdown file with every chapter draft when all stories are exported', async () => {
  const device = await openExport([alderLane, saltRoad]);

  await shareFiles();

  expect(getFileContent(device, '.md').split('\n')).toEqual(
    expect.arrayContaining(['We left.', 'Nobody waved.', 'The tide was out.']),
  );
});

it('exports only the picked story, as Markdown and JSON by default', async () => {
  const device = await openExport([alderLane, saltRoad]);
  await pressControl('radio', /^One story/);
  await pressControl('radio', /^The Salt Road/);

  await shareFiles();

  expect(listFileNames(device)).toEqual(['The Salt Road.md', 'The Salt Road.json']);
});

it('puts a story in Trash into the backup only', async () => {
  const device = await openExport([alderLane, trashedStory]);

  await shareFiles();

  expect(getFileContent(device, '.json')).toContain('Old notes');
  expect(getFileContent(device, '.md')).not.toContain('Old notes');
});

it('offers the backup when every story is in Trash', async () => {
  const device = await openExport([trashedStory]);

  await shareFiles();

  expect(listFileNames(device)).toEqual(['Old notes.json']);
});

it('writes the entered author name into the Word file', async () => {
  const device = await openExport([alderLane]);
  await pressControl('checkbox', /^Word/);
  await pressButton(/Add an author name/);
  typeText('Name', 'Margaret Ellery');
  await pressButton('Save');

  await shareFiles();

  expect(strFromU8(unzipSync(getFileContent(device, '.docx'))['word/document.xml'])).toContain('Margaret Ellery');
});

it('disables Word and EPUB, with the reason, when no story has a chapter', async () => {
  await openExport([storyWithoutChapters]);

  expect(screen.getAllByRole('checkbox', { name: /once you have a chapter/, disabled: true })).toHaveLength(2);
});

it('names the story that gets no e-book because it has no chapters', async () => {
  await openExport([alderLane, storyWithoutChapters]);

  await pressControl('checkbox', /^E-book/);

  expect(screen.getByText('No chapters yet, so no Word file or e-book')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share 3 files' })).toBeEnabled();
});

it('disables sharing when no format is selected', async () => {
  await openExport([alderLane]);

  await pressControl('checkbox', /^Markdown/);
  await pressControl('checkbox', /^Backup/);

  expect(screen.getByRole('button', { name: 'Choose a format' })).toBeDisabled();
});

it('shows the empty state when the device has no story', async () => {
  await openExport([]);

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

describe('a slow export', () => {
  async function startSlowExport() {
    const device = await openExport([alderLane]);
    device.services.files.writeExportFile.mockImplementation(() => new Promise(resolve => setTimeout(resolve, 5_000)));
    await shareFiles();
    return device;
  }

  it('shows progress', async () => {
    await startSlowExport();

    expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();
  });

  it('opens no share sheet after the screen was left', async () => {
    const device = await startSlowExport();

    await pressButton('Back');
    await advanceTime(2_000);
    await advanceTime(5_000);

    expect(device.services.share.shareFiles).not.toHaveBeenCalled();
  });
});

it('reports a file that cannot be written, and shares nothing', async () => {
  const device = await openExport([alderLane]);
  device.services.files.writeExportFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await shareFiles();

  expect(screen.getByText(/^Couldn’t make the files/)).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});

describe('the share sheet', () => {
  it('is reported when it fails to open', async () => {
    const device = await openExport([alderLane]);
    device.services.share.shareFiles.mockRejectedValueOnce(new Error('No activity found'));

    await shareFiles();

    expect(screen.getByText(/^Couldn’t share the files/)).toBeOnTheScreen();
  });

  it('causes no error when it is cancelled', async () => {
    const device = await openExport([alderLane]);
    device.services.share.shareFiles.mockResolvedValueOnce('cancelled');

    await shareFiles();

    expect(screen.queryByText(/^Couldn’t/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share 2 files' })).toBeEnabled();
  });

  it('keeps its files until the next launch', async () => {
    const device = await openExport([alderLane]);
    device.services.files.removeExportFiles.mockClear();
    await shareFiles();

    const relaunchedDevice = await relaunchApp(device);

    expect(device.services.files.removeExportFiles).not.toHaveBeenCalled();
    expect(relaunchedDevice.services.files.removeExportFiles).toHaveBeenCalledTimes(1);
  });
});

describe('the backup reminder', () => {
  it.each([
    { clearedFormat: /^Markdown/, outcome: 'shared', expectedCount: 0 },
    { clearedFormat: /^Markdown/, outcome: 'cancelled', expectedCount: 1 },
    { clearedFormat: /^Backup/, outcome: 'shared', expectedCount: 1 },
  ])(
    'shows $expectedCount times after an export without $clearedFormat is $outcome',
    async ({ clearedFormat, outcome, expectedCount }) => {
      const stories = [buildContent({ answers: [buildAnswer({ text: generateWords(2_000) })] })];
      const device = await launchSeededApp({ stories });
      device.services.share.shareFiles.mockResolvedValueOnce(outcome);
      await pressButton('Export');
      await pressControl('checkbox', clearedFormat);

      await shareFiles();
      await pressButton('Back');

      expect(screen.queryAllByText(/^This story has grown/)).toHaveLength(expectedCount);
    },
  );
});
