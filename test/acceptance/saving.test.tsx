import { act, screen } from '@testing-library/react-native';

import * as questionCardModule from '../../src/components/capture/QuestionCard';
import { buildContent } from '../builders';
import {
  advanceTime,
  launchApp,
  launchSeededApp,
  openStory,
  pressButton,
  relaunchApp,
  setAppState,
  typeText,
} from '../renderApp';
import { createTestDevice, seedDevice, type TestDevice } from '../testDevice';

async function openCapture() {
  const device = await launchSeededApp({ stories: [buildContent()] });
  await openStory('Alder Lane');
  return device;
}

async function reopenCapture(device: TestDevice) {
  await relaunchApp(device);
  await openStory('Alder Lane');
}

it('keeps an answer when the app is killed 2 s after typing', async () => {
  const device = await openCapture();
  typeText('Your answer', 'The goods train');
  await advanceTime(2_000);

  await reopenCapture(device);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The goods train');
});

it('keeps an answer when the app is backgrounded at once and killed', async () => {
  const device = await openCapture();
  typeText('Your answer', 'The ferry was late');
  await setAppState('background');

  await reopenCapture(device);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The ferry was late');
});

it('keeps an answer when Back is tapped at once', async () => {
  const device = await openCapture();
  typeText('Your answer', 'blue gate');
  await pressButton('Back');

  await reopenCapture(device);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('blue gate');
});

it('keeps each question’s own text when Previous is tapped at once', async () => {
  await openCapture();
  typeText('Your answer', 'plums');
  await pressButton('Save & next');
  typeText('Your answer', 'tram');

  await pressButton('Previous');
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('plums');

  await pressButton('Skip');
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('tram');
});

it('never writes to the input or remounts it during 20 s of dictation', async () => {
  await openCapture();
  const input = screen.getByLabelText('Your answer');

  for (let wordCount = 1; wordCount <= 20; wordCount += 1) {
    typeText('Your answer', 'rain '.repeat(wordCount));
    await advanceTime(1_000);
  }

  expect(screen.getByLabelText('Your answer') === input).toBe(true);
  expect([input.props.value, input.props.defaultValue]).toEqual([undefined, '']);
});

it('does not re-render the card around the editor on a keystroke', async () => {
  const renderCard = jest.spyOn(questionCardModule, 'QuestionCard');
  await openCapture();
  expect(renderCard).toHaveBeenCalled();
  renderCard.mockClear();

  typeText('Your answer', 'T');
  await advanceTime(100);

  expect(renderCard).not.toHaveBeenCalled();
});

describe('a full disk', () => {
  async function typeOnFullDisk() {
    const device = await openCapture();
    const setMany = jest.spyOn(device.services.keyValueStorage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));
    typeText('Your answer', 'blue gate');
    await advanceTime(500);
    return { device, setMany };
  }

  it('shows the failure beside the text', async () => {
    await typeOnFullDisk();

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('blue gate');
  });

  it('announces the failure', async () => {
    const { device } = await typeOnFullDisk();

    expect(device.services.screenReader.announceMessage).toHaveBeenCalledWith(expect.stringMatching(/^Couldn’t save/));
  });

  it('stores the text on Retry', async () => {
    const { device, setMany } = await typeOnFullDisk();
    setMany.mockRestore();

    await pressButton('Retry');
    await reopenCapture(device);

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('blue gate');
  });
});

describe('loading', () => {
  it('writes nothing before a slow load ends', async () => {
    const device = createTestDevice();
    jest.spyOn(device.services.keyValueStorage, 'getAllKeys').mockReturnValue(new Promise(() => {}));
    await launchApp(device);

    act(() => device.services.connectivity.setConnected(false));
    await advanceTime(20_000);

    expect(device.services.keyValueStorage.values.size).toBe(0);
  });

  it('offers Retry after a failed load, and then shows the stories', async () => {
    const device = createTestDevice();
    await seedDevice(device, { stories: [buildContent()] });
    jest.spyOn(device.services.keyValueStorage, 'getMany').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await launchApp(device);

    await pressButton('Retry');

    expect(screen.getByText('Alder Lane')).toBeOnTheScreen();
  });
});
