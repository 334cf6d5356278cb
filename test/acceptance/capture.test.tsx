import { screen } from '@testing-library/react-native';

import { THEME_LABELS } from '../../src/domain/questions';
import { buildAnswer, buildContent, buildStory } from '../builders';
import { launchSeededApp, openStory, pressButton, pressControl, selectTab, typeText } from '../renderApp';

const FIRST_QUESTION = 'What could you hear from your bed at night?';

async function openCapture(content = buildContent()) {
  await launchSeededApp({ stories: [content] });
  await openStory('Alder Lane');
}

async function answerQuestions(questionCount: number) {
  for (let index = 0; index < questionCount; index += 1) {
    typeText('Your answer', 'The goods train.');
    await pressButton('Save & next');
  }
}

async function chooseMenuItem(name: string) {
  await pressButton('Options for this question');
  await pressButton(name);
}

it('returns to a skipped question from All questions', async () => {
  await openCapture();
  await pressButton('Skip');

  await pressButton('All questions');
  await pressControl('radio', 'Skipped');
  await pressButton(`${FIRST_QUESTION}, Skipped`);

  expect(screen.getByRole('heading', { name: FIRST_QUESTION })).toBeOnTheScreen();
});

it('takes a hidden theme out of the counter', async () => {
  await openCapture();

  await chooseMenuItem('Hide the theme “Home”');

  expect(screen.getByText('0/110')).toBeOnTheScreen();
});

it('brings a hidden question back', async () => {
  await openCapture();
  await chooseMenuItem('Hide this question');

  await pressButton('All questions');
  await pressControl('radio', 'Hidden');
  await pressButton(/Tap to bring it back/);
  await pressButton('Back');

  expect(screen.getByText('0/120')).toBeOnTheScreen();
});

it('lists the answer to the writer’s own question in Shape', async () => {
  await openCapture();
  await chooseMenuItem('Write your own question');
  typeText('Question', 'Who kept the bees?');
  await pressButton('Answer it');
  typeText('Your answer', 'Gran did.');
  await pressButton('Done');

  await selectTab('Shape');

  expect(screen.getByRole('checkbox', { name: 'Key moment: Who kept the bees?' })).toBeOnTheScreen();
});

it('keeps a second, named answer to a question about a person', async () => {
  await openCapture();
  await pressButton('Skip');
  typeText('Your answer', 'Sewing.');
  await pressButton('Answer for someone else');
  typeText('Name', 'Nan');
  await pressButton('Answer again');
  typeText('Your answer', 'Shelling peas.');

  await selectTab('Shape');

  expect(screen.getByText('Sewing.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Nan · / })).toHaveTextContent(/Shelling peas\./);
});

it('shows an answer with the wording it was asked with', async () => {
  await openCapture(
    buildContent({ answers: [buildAnswer({ questionId: 'memoir.home.01', questionText: 'Old wording?' })] }),
  );

  await selectTab('Shape');

  expect(screen.getByText('Old wording?')).toBeOnTheScreen();
});

it('suggests Shape after the tenth answer and not after the eleventh', async () => {
  await openCapture();

  await answerQuestions(10);
  await pressButton('Keep answering');
  await answerQuestions(1);

  expect(screen.getByText('11/120')).toBeOnTheScreen();
});

it('offers the skipped questions after the last card', async () => {
  await openCapture(buildContent({ story: buildStory({ hiddenThemes: Object.keys(THEME_LABELS.memoir).slice(1) }) }));

  await pressButton('Skip');
  await answerQuestions(9);

  expect(screen.getByRole('button', { name: 'See 1 skipped question' })).toBeOnTheScreen();
});
