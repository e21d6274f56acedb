// A list of this kind is a live first page followed by the items that have dropped out of it or were
// fetched later. Both it and a page are `{ items, nextCursor }`, newest first.

import { replaceEqualDeep } from '@tanstack/react-query';

function excludeItems(items, excludedItems) {
  const excludedIds = new Set(excludedItems.map((item) => item.id));
  return items.filter((item) => !excludedIds.has(item.id));
}

/**
 * Puts `firstPage` at the start of `list` (null before the first one). Unchanged items keep their
 * identity. When the two do not overlap, the older items are dropped, so the result never has a gap.
 */
export function mergeFirstPage(list, firstPage, orderField) {
  if (!list) return firstPage;

  const itemsById = new Map(list.items.map((item) => [item.id, item]));
  const items = firstPage.items.map((item) => replaceEqualDeep(itemsById.get(item.id), item));
  if (!firstPage.nextCursor) return { items, nextCursor: null };

  const lastItem = items.at(-1);
  const overlapIndex = list.items.findIndex(
    (item) => item.id === lastItem.id && item[orderField] === lastItem[orderField],
  );
  if (overlapIndex === -1) return { items, nextCursor: firstPage.nextCursor };

  const olderItems = excludeItems(list.items.slice(overlapIndex + 1), items);
  return { items: [...items, ...olderItems], nextCursor: list.nextCursor };
}

export function appendPage(list, page) {
  return { items: [...list.items, ...excludeItems(page.items, list.items)], nextCursor: page.nextCursor };
}

/** Replaces the items of `list` that share an id with one of `changedItems`. Equal items keep their identity. */
export function replaceItems(list, changedItems) {
  const changedItemsById = new Map(changedItems.map((item) => [item.id, item]));
  const items = list.items.map((item) => replaceEqualDeep(item, changedItemsById.get(item.id) ?? item));
  return { ...list, items };
}
