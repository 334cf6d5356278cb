import { screen } from '@testing-library/react-native';

import type { StoryContent } from '../../src/domain/entities';
import { buildAnswer, buildChapter, buildContent, buildMoment } from '../builders';
import { launchSeededApp, openStory, pressButton, pressControl, typeText } from '../renderApp';

async function openShape(content: Partial<StoryContent>, pane = /^Answers/) {
  await launchSeededApp({ stories: [buildContent(content)] });
  await openStory('Alder Lane', 'Shape');
  await pressControl('radio', pane);
}

function getSection(title: string) {
  return screen.getByRole('button', { name: title, expanded: true });
}

it('asks for answers first when there are none', async () => {
  await openShape({});

  expect(screen.getByText('Answer a few questions first')).toBeOnTheScreen();
});

it('shows a chapter with 2 moments after 2 of 4 answers are starred and grouped', async () => {
  await openShape({ answers: ['Ferry', 'Plums', 'Tram', 'Gate'].map(questionText => buildAnswer({ questionText })) });
  await pressControl('checkbox', 'Key moment: Ferry');
  await pressControl('checkbox', 'Key moment: Tram');
  await pressButton('Arrange 2 moments');
  await pressButton('New chapter');
  typeText('Chapter title', 'Leaving');
  await pressButton('Add chapter');

  for (const title of ['Ferry', 'Tram']) {
    await pressButton(`Options for ${title}`);
    await pressButton('Move to chapter');
    await pressControl('radio', 'Leaving');
  }

  expect(getSection('Leaving')).toHaveTextContent(/2 moments/);
});

it('keeps the answer when its star is removed', async () => {
  const answer = buildAnswer();
  await openShape({ answers: [answer], moments: [buildMoment({ answerIds: [answer.id] })] });

  await pressControl('checkbox', /^Key moment/);

  expect(screen.getByRole('checkbox', { name: /^Key moment/ })).not.toBeChecked();
});

it('restores a deleted moment on Undo', async () => {
  await openShape({ moments: [buildMoment({ title: 'The red coat' })] }, /^Chapters/);
  await pressButton('Options for The red coat');
  await pressButton('Delete moment');

  await pressButton('Undo');

  expect(screen.getByText('The red coat')).toBeOnTheScreen();
});

it('leaves the moments of a deleted chapter unassigned', async () => {
  const chapter = buildChapter({ title: 'Leaving' });
  await openShape({ chapters: [chapter], moments: [buildMoment({ chapterId: chapter.id })] }, /^Chapters/);

  await pressButton('Options for Leaving');
  await pressButton('Delete chapter');

  expect(getSection('Not in a chapter yet')).toHaveTextContent(/1 moment/);
});

it('moves a chapter up from its menu', async () => {
  await openShape({ chapters: ['Leaving', 'Home'].map((title, order) => buildChapter({ title, order })) }, /^Chapters/);

  await pressButton('Options for Home');
  await pressButton('Move up');

  expect(getSection('Home')).toHaveTextContent(/^1Home/);
});

it('creates only the accepted chapters of Group by theme', async () => {
  await openShape({ moments: [buildMoment({ theme: 'work' }), buildMoment({ theme: 'love' })] }, /^Chapters/);
  await pressButton(/^Group by theme/);

  await pressControl('checkbox', /^Love/);
  await pressButton('Use 1 chapter');

  expect(getSection('Work')).toHaveTextContent(/1 moment/);
  expect(screen.getByText('Chapters · 1')).toBeOnTheScreen();
});
