import { screen } from '@testing-library/react-native';

import { buildAiStory, DRAFT, launchAiApp, listAiRequests, startProofread } from '../aiSteps';
import { generateWords } from '../builders';
import { advanceTime, openChapter, openStory, pressButton, relaunchApp, typeText } from '../renderApp';

const getDraftField = () => screen.getByLabelText('Chapter draft');

it('shows a diff and takes a new account’s balance from 3 to 2', async () => {
  await launchAiApp({ account: { freeCredits: 3 } });

  await startProofread();

  expect(screen.getByLabelText(/removed: teh.*added: the/)).toBeOnTheScreen();
  expect(screen.getByText('2 requests left')).toBeOnTheScreen();
});

it('applies only the accepted change', async () => {
  await launchAiApp();
  await startProofread();

  await pressButton('Reject: didnt to didn’t');
  await pressButton('Accept: teh to the');
  await pressButton('Apply 1 change');

  expect(getDraftField()).toHaveDisplayValue('We didnt wave.\nShe shut the gate.');
});

it('applies every change after Accept all', async () => {
  await launchAiApp();
  await startProofread();

  await pressButton('Accept all');
  await pressButton('Apply 2 changes');

  expect(getDraftField()).toHaveDisplayValue('We didn’t wave.\nShe shut the gate.');
});

it('leaves the draft as it is after Reject all', async () => {
  await launchAiApp();
  await startProofread();

  await pressButton('Reject all');
  await pressButton('Done');

  expect(getDraftField()).toHaveDisplayValue(DRAFT);
});

it('offers to proofread again once every change is decided', async () => {
  await launchAiApp();
  await startProofread();

  await pressButton('Reject all');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Proofread' })).toBeOnTheScreen();
});

it('keeps a rejection when the rest are accepted', async () => {
  await launchAiApp();
  await startProofread();

  await pressButton('Reject: teh to the');
  await pressButton('Accept the rest');

  expect(screen.getByRole('button', { name: 'Apply 1 change' })).toBeOnTheScreen();
});

it('undoes a decision', async () => {
  await launchAiApp();
  await startProofread();
  await pressButton('Accept: teh to the');

  await pressButton('Undo: teh to the');

  expect(screen.getByRole('button', { name: 'Accept all' })).toBeOnTheScreen();
});

it('keeps an undecided change waiting after the others are applied', async () => {
  await launchAiApp();
  await startProofread();

  await pressButton('Accept: teh to the');
  await pressButton('Apply 1 change');

  expect(screen.getByRole('button', { name: 'Review 1 change' })).toBeOnTheScreen();
});

it('keeps the result and its decisions when the app is killed', async () => {
  const device = await launchAiApp();
  await startProofread();
  await pressButton('Accept: teh to the');

  await relaunchApp(device);
  await openStory('Alder Lane');
  await pressButton('Review 2 changes');

  expect(screen.getByRole('button', { name: 'Apply 1 change' })).toBeOnTheScreen();
});

it('does not change a paragraph that was edited while the request ran', async () => {
  const device = await launchAiApp();
  device.api.setAiOutcome('slow');
  await startProofread();
  await pressButton('Keep working');
  typeText('Chapter draft', 'It snowed.\nWe didnt wave at all.\nShe shut teh gate.');
  await advanceTime(8_000);

  await pressButton('Review');
  await pressButton('Accept all');
  await pressButton('Apply 1 change');

  expect(getDraftField()).toHaveDisplayValue('It snowed.\nWe didnt wave at all.\nShe shut the gate.');
  expect(screen.getByRole('button', { name: 'Proofread' })).toBeOnTheScreen();
});

it('sends text that was typed just before the tap', async () => {
  const device = await launchAiApp();
  await openChapter('Alder Lane', 'Leaving');

  typeText('Chapter draft', 'teh ferry');
  await pressButton('Proofread');

  expect(JSON.parse(listAiRequests(device)[0].data).text).toBe('teh ferry');
});

it('sends no request for a chapter of 8,001 words', async () => {
  const device = await launchAiApp({ story: buildAiStory(generateWords(8_001)) });

  await startProofread();

  expect(screen.getByText('Chapter too long to proofread')).toBeOnTheScreen();
  expect(listAiRequests(device)).toEqual([]);
});

it('says that a draft with no mistakes used no request', async () => {
  await launchAiApp({ story: buildAiStory('We left.') });

  await startProofread();

  expect(screen.getByText('No mistakes found')).toBeOnTheScreen();
  expect(screen.getByText(/didn’t use one of your requests/)).toBeOnTheScreen();
});
