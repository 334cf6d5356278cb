import { listChildRecords, type StoryRecords, UNSYNCED } from './records';

export interface StoryCopy {
  records: StoryRecords;
  /** The new id of the story and of each child, by old id. */
  newIds: Map<string, string>;
}

/** Copies a story under new ids, as a device-only story that has never been synced. */
export function copyStoryRecords(source: StoryRecords, createId: () => string): StoryCopy {
  // Ids break ties in sorting, so the new ones are assigned in the order of the old ones.
  const oldIds = [source.story, ...listChildRecords(source)].map(record => record.entity.id).sort();
  const createdIds = oldIds.map(() => createId()).sort();
  const newIds = new Map(oldIds.map((oldId, index) => [oldId, createdIds[index] as string]));

  const getNewId = (oldId: string): string => newIds.get(oldId) as string;
  const mapReference = (oldId: string | null): string | null => newIds.get(oldId ?? '') ?? null;
  const storyId = getNewId(source.story.entity.id);

  function copyChild<Child extends { entity: { id: string } }>(child: Child, fields: Partial<Child['entity']>): Child {
    return { ...child, ...UNSYNCED, entity: { ...child.entity, ...fields, id: getNewId(child.entity.id), storyId } };
  }

  const records: StoryRecords = {
    story: { entityType: 'story', entity: { ...source.story.entity, id: storyId }, ...UNSYNCED },
    answers: source.answers.map(answer => copyChild(answer, { chapterId: mapReference(answer.entity.chapterId) })),
    moments: source.moments.map(moment =>
      copyChild(moment, {
        chapterId: mapReference(moment.entity.chapterId),
        answerIds: moment.entity.answerIds.flatMap(answerId => mapReference(answerId) ?? []),
      }),
    ),
    chapters: source.chapters.map(chapter => copyChild(chapter, {})),
  };
  return { records, newIds };
}
