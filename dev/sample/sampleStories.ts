import type { BookKind } from '../../src/domain/entities';

export interface SampleStory {
  title: string;
  kind: BookKind;
  authorName?: string;
  chapters: { title: string; paragraphs?: string[]; done?: boolean }[];
  /** An answer with a `momentTitle` is starred, and its moment is in the chapter at `chapterIndex`. */
  answers: { questionId: string; text: string; momentTitle?: string; chapterIndex?: number }[];
}

const ALDER_LANE: SampleStory = {
  title: 'The House on Alder Lane',
  kind: 'memoir',
  authorName: 'Margaret Ellery',
  chapters: [
    {
      title: 'Alder Lane',
      done: true,
      paragraphs: [
        'The goods train came through at ten past eleven, and it made the window hum. I used to lie awake for it. Under that sound was my mother’s sewing machine, stopping and starting, and I knew that as long as it ran, the rent would be paid.',
        'There were six of us in four rooms. Dad sat by the stove with his boots still on, and Nan faced the door, so that nobody could come or go without her opinion.',
        'I have lived in nine houses since, and I could not draw you a plan of any of them. Alder Lane I could walk through blindfold, stepping over the third stair.',
      ],
    },
    {
      title: 'Leaving',
      done: true,
      paragraphs: [
        'I left in September 1969, with a cardboard suitcase and four pounds sewn into my hem. Nobody waved. We were not a family that waved.',
        'At Crewe I found the sandwiches, and under the sandwiches her good scissors.',
      ],
    },
    {
      title: 'The Dance',
      done: true,
      paragraphs: [
        'Tom could not dance, and he told me so while we were dancing. By the last waltz I had lost a heel and agreed to Sunday.',
      ],
    },
    {
      title: 'A Room of Our Own',
      paragraphs: [
        'We took the room above the chandler’s because it was the only one we were showed that had a door which shut.',
        'Tom carried the mattress up on his back. I followed with the kettle and my mothers sewing machine, and that was all we owned. The paint was still wet, and we ate are supper on the stairs.',
      ],
    },
    { title: 'The Shop' },
    { title: 'What Nan Knew' },
  ],
  answers: [
    {
      questionId: 'memoir.home.01',
      momentTitle: 'The sewing machine at night',
      chapterIndex: 0,
      text: 'The goods train, at ten past eleven. It made the window hum. Under that was my mother’s sewing machine, stopping and starting, and I knew that as long as it ran, the rent would be paid.',
    },
    {
      questionId: 'memoir.home.03',
      momentTitle: 'Who sat where',
      chapterIndex: 0,
      text: 'Dad by the stove, always, with his boots still on. Nan faced the door so she could see who was coming before they knocked. The boys shared the piano stool, though we had never owned a piano, and I had the end by the draught. My mother did not sit. She ate standing up, afterwards, out of the pan, and said she preferred it.',
    },
    {
      questionId: 'memoir.school.01',
      text: 'The gasworks, the chapel, and a goose that belonged to nobody and hated us all equally.',
    },
    {
      questionId: 'memoir.upbringing.01',
      momentTitle: 'My mother’s hands',
      chapterIndex: 0,
      text: 'Feeding cloth under the needle, flat, with the fingers spread. She had a groove in her right thumb from the scissors, and pins in her mouth, so that all my childhood instructions came out sideways. The winter the pipes burst she sewed in fingerless gloves, and the bride never knew that her dress had been made in a room with ice on the inside of the glass.',
    },
    {
      questionId: 'memoir.leaving.01',
      momentTitle: 'The cardboard suitcase',
      chapterIndex: 1,
      text: 'September 1969. A cardboard suitcase, two blouses, an alarm clock, and four pounds sewn into my hem.',
    },
    {
      questionId: 'memoir.work.01',
      momentTitle: 'The red coat',
      text: 'A red coat I couldn’t afford and wore for eleven winters.',
    },
    {
      questionId: 'memoir.love.02',
      momentTitle: 'Meeting Tom at the dance',
      text: 'Holding someone else’s coat at the edge of the dance floor, as if it might go off.',
    },
    {
      questionId: 'memoir.leaving.05',
      momentTitle: 'The first key',
      chapterIndex: 3,
      text: 'Rope and paraffin from the shop below, mostly. It got into the bread.',
    },
    {
      questionId: 'memoir.love.05',
      momentTitle: 'Painting the floor',
      chapterIndex: 3,
      text: 'We were painting the floor, and he had painted himself into the corner and was pretending it was the plan.',
    },
  ],
};

const SALT_ROAD: SampleStory = {
  title: 'The Salt Road',
  kind: 'novel',
  chapters: [{ title: 'Low Tide' }, { title: 'The Toll House' }],
  answers: [
    {
      questionId: 'novel.spark.01',
      momentTitle: 'The cart on the causeway',
      chapterIndex: 0,
      text: 'A girl driving a cart across a causeway with the tide already over the axles. She isn’t hurrying.',
    },
  ],
};

const LETTERS_FROM_CORK: SampleStory = {
  title: 'Letters from Cork',
  kind: 'familyHistory',
  chapters: [
    {
      title: 'The Biscuit Tin',
      done: true,
      paragraphs: ['There were forty-one letters in the tin, and every one of them began with the weather.'],
    },
    {
      title: 'Bridie Sails',
      done: true,
      paragraphs: ['Nobody knows who paid her fare. Bridie always said she won it at cards, and she may have done.'],
    },
  ],
  answers: [
    {
      questionId: 'familyHistory.objects.01',
      text: 'A biscuit tin with a lighthouse on the lid. It has never held a biscuit in my lifetime.',
    },
  ],
};

export const SAMPLE_STORIES = [ALDER_LANE, SALT_ROAD, LETTERS_FROM_CORK];
