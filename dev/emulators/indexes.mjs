const DOCUMENT_ID_FIELD = '__name__';
// An override replaces a field's automatic indexes, so it repeats them.
const AUTOMATIC_INDEXES = [{ order: 'ASCENDING' }, { order: 'DESCENDING' }, { arrayConfig: 'CONTAINS' }].map(
  (index) => ({ ...index, queryScope: 'COLLECTION' }),
);

/** Turns an entry of the emulator's index usage report into the form of firestore.indexes.json. */
export function toIndex({ name, queryScope, fields }) {
  const otherFields = fields.filter((field) => field.fieldPath !== DOCUMENT_ID_FIELD);
  // Firestore appends the document id itself, in the direction of the last field.
  const isIdImplied = fields.at(-1).order === (otherFields.at(-1)?.order ?? 'ASCENDING');
  return {
    collectionGroup: /collectionGroups\/([^/]+)/.exec(name)[1],
    queryScope,
    fields: isIdImplied ? otherFields : fields,
  };
}

function serializeFields(fields) {
  return fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`).join(', ');
}

export function describeIndex({ collectionGroup, queryScope, fields }) {
  return `${collectionGroup} (${queryScope}): ${serializeFields(fields)}`;
}

function findOverride(config, { collectionGroup, fields: [{ fieldPath }] }) {
  return config.fieldOverrides.find(
    (override) => override.collectionGroup === collectionGroup && override.fieldPath === fieldPath,
  );
}

function isDeclared(config, index) {
  if (index.fields.length === 0) return true;
  if (index.fields.length > 1) return config.indexes.map(describeIndex).includes(describeIndex(index));

  const [{ order, arrayConfig }] = index.fields;
  return (findOverride(config, index)?.indexes ?? AUTOMATIC_INDEXES).some(
    (entry) =>
      entry.queryScope === index.queryScope && entry.order === order && entry.arrayConfig === arrayConfig,
  );
}

/** Returns the `usedIndexes` that `config`, the content of firestore.indexes.json, does not provide. */
export function findMissingIndexes(config, usedIndexes) {
  const uniqueIndexes = new Map(usedIndexes.map((index) => [describeIndex(index), index]));
  return [...uniqueIndexes.values()].filter((index) => !isDeclared(config, index));
}

/** Returns `config` with `indexes` added: a composite one as an index, a single-field one as an override. */
export function addIndexes(config, indexes) {
  const nextConfig = structuredClone(config);
  for (const index of indexes) {
    if (index.fields.length > 1) {
      nextConfig.indexes.push(index);
      continue;
    }
    const [{ fieldPath, ...mode }] = index.fields;
    if (!findOverride(nextConfig, index)) {
      const { collectionGroup } = index;
      nextConfig.fieldOverrides.push({ collectionGroup, fieldPath, indexes: [...AUTOMATIC_INDEXES] });
    }
    findOverride(nextConfig, index).indexes.push({ ...mode, queryScope: index.queryScope });
  }
  nextConfig.indexes.sort((first, second) => describeIndex(first).localeCompare(describeIndex(second)));
  return nextConfig;
}
