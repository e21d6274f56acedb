/** Returns the cached `data` of a paged query with each page's items replaced by `mapItems(items)`. */
export function mapPageItems(data, mapItems) {
  return data && { ...data, pages: data.pages.map((page) => ({ ...page, items: mapItems(page.items) })) };
}
