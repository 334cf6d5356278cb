import { MAX_SYNC_REQUEST_CHANGES } from '../../src/limits';

const ENTITY_TYPE_BY_FIELD = { kind: 'story', source: 'answer', answerIds: 'moment', draft: 'chapter' };

export function buildChange(entity, baseVersion = 0) {
  const [, entityType] = Object.entries(ENTITY_TYPE_BY_FIELD).find(([field]) => field in entity);
  return { entityType, entityId: entity.id, storyId: entity.storyId ?? entity.id, baseVersion, entity };
}

export function postChanges(client, changes, epoch?) {
  return client.http.post('/sync').send({ appVersion: '1.0.0', changes, epoch });
}

export async function pushEntity(client, entity, baseVersion = 0) {
  return (await postChanges(client, [buildChange(entity, baseVersion)])).body;
}

/** Pushes new entities in as many requests as they need, and throws unless all are applied. */
export async function createEntities(client, entities) {
  for (let index = 0; index < entities.length; index += MAX_SYNC_REQUEST_CHANGES) {
    const changes = entities.slice(index, index + MAX_SYNC_REQUEST_CHANGES).map(entity => buildChange(entity));
    await postChanges(client, changes)
      .expect(200)
      .expect(/"rejectedChanges":\[\]/);
  }
}

export async function pullPage(client, since = 0) {
  return (await client.http.get('/sync').query({ since }).expect(200)).body;
}

export async function pullEntities(client, since = 0) {
  const { records, cursor, hasMore } = await pullPage(client, since);
  return [...records.map(record => record.entity), ...(hasMore ? await pullEntities(client, cursor) : [])];
}

export function deleteStory(client, story, reason = 'deleted') {
  return client.http.delete(`/stories/${story.id}`).query({ reason });
}
