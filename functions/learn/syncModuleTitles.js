import { getFirestore } from 'firebase-admin/firestore';

import { defineWriteTrigger } from '../core/defineTrigger.js';
import { MODULE_LESSON_MAX_COUNT } from '../shared/learnDocuments.js';
import { lessonPreview } from './previews.js';

/** Republishes the previews of a module's lessons, which hold a copy of the module's titles. */
export const syncModuleTitles = defineWriteTrigger({
  document: 'modules/{moduleId}',
  async handler({ params, before, after }) {
    if (before?.titleAr === after?.titleAr && before?.titleEn === after?.titleEn) return;

    const { docs } = await getFirestore()
      .collection('lessons')
      .where('moduleId', '==', params.moduleId)
      .select()
      .limit(MODULE_LESSON_MAX_COUNT)
      .get();
    await Promise.all(docs.map((snapshot) => lessonPreview.publishPreview(snapshot.id)));
  },
});
