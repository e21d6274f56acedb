import { adminFirestore } from '../core/admin.js';
import { createId } from '../core/createId.js';
import { createDocument } from '../core/factories.js';

const createdBadgeIds = [];

export async function createBadge({ id = createId('badge'), ...fields }) {
  createdBadgeIds.push(id);
  return createDocument('badges', {
    id,
    code: id,
    nameAr: `شارة ${id}`,
    nameEn: `Badge ${id}`,
    descEn: `How to earn ${id}`,
    icon: 'star',
    sortOrder: 1,
    ...fields,
  });
}

/** A badge applies to every member of the shared database, so a test that creates one deletes it. */
export async function deleteCreatedBadges() {
  await Promise.all(createdBadgeIds.splice(0).map((id) => adminFirestore.doc(`badges/${id}`).delete()));
}
