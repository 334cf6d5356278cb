import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  launchSeededApp,
  pressButton,
  pressControl,
  relaunchApp,
  typeText,
} from '../renderApp';

it('shows the empty Library after the age is confirmed on a fresh install', async () => {
  await launchApp();

  await pressButton('I’m 18 or over');

  expect(screen.getByText('Start your first story')).toBeOnTheScreen();
});

it('keeps the blocking message after a relaunch when the age gate was declined', async () => {
  const device = await launchApp();
  await pressButton('I’m under 18');

  await relaunchApp(device);

  expect(screen.getByText('Quillstep is for adults')).toBeOnTheScreen();
});

it('returns to the age gate after a mistaken tap', async () => {
  await launchApp();
  await pressButton('I’m under 18');

  await pressButton('I tapped that by mistake');

  expect(screen.getByRole('button', { name: 'I’m 18 or over' })).toBeOnTheScreen();
});

it('sends no request before the age gate is passed', async () => {
  const device = await launchApp();

  await advanceTime(60_000);

  expect(device.sendRequest).not.toHaveBeenCalled();
});

describe('New Story', () => {
  async function createStory(title: string, kind = /^Memoir/) {
    await launchSeededApp({ isLocked: true });
    await pressButton('New story');
    typeText('Title', title);
    await pressControl('radio', kind);
    await pressButton('Create story');
  }

  it('opens a memoir question with the counter at 0/120', async () => {
    await createStory('Alder Lane');

    expect(screen.getByText('What could you hear from your bed at night?')).toBeOnTheScreen();
    expect(screen.getByText('0/120')).toBeOnTheScreen();
  });

  it('opens the first theme of the chosen kind', async () => {
    await createStory('The Salt Road', /^Novel/);

    expect(screen.getByText('Spark')).toBeOnTheScreen();
  });

  it('asks for a title when only spaces were typed', async () => {
    await createStory('   ');

    expect(screen.getByText(/^Enter a title/)).toBeOnTheScreen();
  });

  it('accepts a title of 120 astral code points', async () => {
    await createStory('🍎'.repeat(120));

    expect(screen.getByText('0/120')).toBeOnTheScreen();
  });

  it('names the limit for a title of 121 characters', async () => {
    await createStory('a'.repeat(121));

    expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
  });
});
