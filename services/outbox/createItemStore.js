import { createStore } from 'zustand/vanilla';

/**
 * Keeps the outbox's items in order, in memory and in the storage `area`, one key per item.
 * `hasUnreadableItems` reports stored items that could not be restored.
 */
export function createItemStore(area, handlers) {
  const isValidKey = (key) => {
    const item = area.readValue(key);
    return item?.id === key && item.type in handlers && Array.isArray(item.attachments);
  };
  const corruptKeys = area.getKeys().filter((key) => !isValidKey(key));
  area.removeValues(corruptKeys);

  const store = createStore(() => ({
    items: area
      .getKeys()
      .map(area.readValue)
      .sort((first, second) => first.sequence - second.sequence),
    progressById: {},
    hasUnreadableItems: corruptKeys.length > 0 || !area.isReadable,
  }));

  function getItems() {
    return store.getState().items;
  }

  function findItem(id) {
    return getItems().find((item) => item.id === id);
  }

  /** Shows the item at once, and resolves to false when it could not be stored. */
  function appendItem(fields) {
    const item = { ...fields, sequence: (getItems().at(-1)?.sequence ?? 0) + 1 };
    store.setState({ items: [...getItems(), item] });
    return area.writeValue(item.id, item);
  }

  async function updateItem(id, changes) {
    if (!findItem(id)) return;

    store.setState({ items: getItems().map((item) => (item.id === id ? { ...item, ...changes } : item)) });
    await area.writeValue(id, findItem(id));
  }

  function removeItem(id) {
    const { [id]: removedProgress, ...progressById } = store.getState().progressById;
    store.setState({ items: getItems().filter((item) => item.id !== id), progressById });
    return area.removeValues([id]);
  }

  function setProgress(id, fraction) {
    if (findItem(id)) store.setState({ progressById: { ...store.getState().progressById, [id]: fraction } });
  }

  return { store, getItems, findItem, appendItem, updateItem, removeItem, setProgress };
}
