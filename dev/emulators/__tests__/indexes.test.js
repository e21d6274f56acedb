import { addIndexes, findMissingIndexes, toIndex } from '../indexes.mjs';

const EMPTY_CONFIG = { indexes: [], fieldOverrides: [] };
const AUTHOR_FIELD = { fieldPath: 'authorId', order: 'ASCENDING' };
const CREATED_AT_FIELD = { fieldPath: 'createdAt', order: 'DESCENDING' };
const COMPOSITE_INDEX = {
  collectionGroup: 'posts',
  queryScope: 'COLLECTION',
  fields: [AUTHOR_FIELD, CREATED_AT_FIELD],
};
const GROUP_INDEX = { collectionGroup: 'comments', queryScope: 'COLLECTION_GROUP', fields: [AUTHOR_FIELD] };

test('a reported index loses its implied document id field', () => {
  const reportedIndex = {
    name: 'projects/demo-mashq/databases/(default)/collectionGroups/posts/indexes/_',
    queryScope: 'COLLECTION',
    fields: [AUTHOR_FIELD, CREATED_AT_FIELD, { fieldPath: '__name__', order: 'DESCENDING' }],
  };

  expect(toIndex(reportedIndex)).toEqual(COMPOSITE_INDEX);
});

test('one field of one collection needs no entry', () => {
  expect(findMissingIndexes(EMPTY_CONFIG, [{ ...GROUP_INDEX, queryScope: 'COLLECTION' }])).toEqual([]);
});

describe.each([
  ['composite', COMPOSITE_INDEX],
  ['collection group', GROUP_INDEX],
])('a %s index', (_name, index) => {
  test('is reported once when it has no entry', () => {
    expect(findMissingIndexes(EMPTY_CONFIG, [index, index])).toEqual([index]);
  });

  test('is no longer missing once it is added', () => {
    expect(findMissingIndexes(addIndexes(EMPTY_CONFIG, [index]), [index])).toEqual([]);
  });
});
