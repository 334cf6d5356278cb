import type { Page } from '@playwright/test';

import type { AiOutcome } from '../../dev/fakes/fakeApi';
import { signIn } from './signIn';
import { launchSeededLibrary, openStory, selectTab, tapButton } from './steps';

export async function setAiOutcome(page: Page, outcome: AiOutcome) {
  await page.evaluate(async value => {
    await window.devControls.setAiOutcome(value);
  }, outcome);
}

/** Signs in to a new account and opens the sample memoir, which is device-only. */
export async function openStorySignedIn(page: Page, tab: string) {
  await launchSeededLibrary(page);
  await setAiOutcome(page, 'success');
  await signIn(page);
  await selectTab(page, 'Library');
  await openStory(page, 'The House on Alder Lane', tab);
}

/** Starts the story's first AI action, which asks for consent. */
export async function startFirstAction(page: Page, buttonLabel: string) {
  await tapButton(page, buttonLabel);
  await tapButton(page, 'Save to my account and continue');
}
