import type { StoryContent } from '../src/domain/entities';
import { updateStoryState } from '../src/store/actions/storyActions';
import { buildAnswer, buildChapter, buildContent, STORY_ID } from './builders';
import { openChapter, openStory, pressButton } from './renderApp';
import { launchSignedInApp, type SignedInOptions } from './signIn';
import type { TestDevice } from './testDevice';

export const DRAFT = 'We didnt wave.\nShe shut teh gate.';

/** "Alder Lane", with two unused answers and the chapter "Leaving". */
export function buildAiStory(draft = DRAFT) {
  return buildContent({
    answers: [
      buildAnswer({ text: 'The goods train', createdAt: '2027-01-01T09:00:00.000Z' }),
      buildAnswer({ text: 'A red coat', createdAt: '2027-01-02T09:00:00.000Z' }),
    ],
    chapters: [buildChapter({ title: 'Leaving', draft })],
  });
}

/** Launches signed in, with an account story for which consent has been given. */
export function launchAiApp({ story = buildAiStory(), ...options }: SignedInOptions & { story?: StoryContent } = {}) {
  return launchSignedInApp({
    ...options,
    accountStories: [story],
    prepareStores(stores) {
      updateStoryState(stores, STORY_ID, { hasAiConsent: true });
      options.prepareStores?.(stores);
    },
  });
}

export function listAiRequests({ sendRequest }: TestDevice) {
  return sendRequest.mock.calls.map(([config]) => config).filter(({ url }) => url.startsWith('/ai/'));
}

export async function startProofread() {
  await openChapter('Alder Lane', 'Leaving');
  await pressButton('Proofread');
}

export async function startFindGaps() {
  await openStory('Alder Lane', 'Gaps');
  await pressButton('Find gaps');
}
