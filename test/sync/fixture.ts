import { buildAnswer, buildChapter, buildContent } from '../builders';

export const answer = buildAnswer({ text: 'Hull' });
export const chapter = buildChapter({ title: 'Leaving', draft: 'We left.' });
export const content = buildContent({ answers: [answer], chapters: [chapter] });
export const storyId = content.story.id;
