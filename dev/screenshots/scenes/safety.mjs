const MODERATION = { member: 'moderator', route: 'Moderation' };
const REPORTED_POST = { route: ['PostDetail', { postId: 'desert-palette' }] };

function openSection(name) {
  return ({ t, pressElement }) => pressElement(t(`moderation.sections.${name}`));
}

async function openReportSheet({ t, pressElement }) {
  await pressElement(t('comments.post.menu'));
  await pressElement(t('safety.report.action.post'));
}

async function hideMembers({ firestore, callAs, members }) {
  for (const blockedId of ['longName', 'adam']) {
    await firestore
      .doc(`blocks/huda_${blockedId}`)
      .set({ blockerId: 'huda', blockedId, createdAt: new Date() });
  }
  const report = { reportId: 'member', targetType: 'user', targetId: 'suspended', reason: 'spam' };
  await callAs(members.huda, 'createReport', report);
}

export default [
  { name: 'report', ...REPORTED_POST, act: openReportSheet },
  {
    name: 'report-note',
    ...REPORTED_POST,
    async act(context) {
      await openReportSheet(context);
      await context.pressElement(context.t('safety.reasons.other'));
      await context.fillField(context.t('safety.report.noteLabel'), 'هذه اللوحة منقولة من معرض مصمم آخر.');
    },
  },
  {
    name: 'block-confirmation',
    route: ['Member', { userId: 'longName' }],
    async act({ t, members, pressElement }) {
      await pressElement(t('common.more'));
      await pressElement(t('safety.block.action', { name: members.longName.displayName }));
    },
  },

  { name: 'blocked', member: 'huda', route: 'BlockedUsers', prepare: hideMembers },
  { name: 'blocked-empty', member: 'newcomer', route: 'BlockedUsers' },
  { name: 'blocked-loading', route: 'BlockedUsers', state: 'loading' },
  {
    name: 'blocked-error',
    route: 'BlockedUsers',
    state: 'error',
    act: ({ waitForErrorState }) => waitForErrorState(),
  },
  { name: 'blocked-offline', route: 'BlockedUsers', state: 'offlineUncached' },

  { name: 'moderation', ...MODERATION },
  { name: 'moderation-end', ...MODERATION, act: ({ scrollBy }) => scrollBy(620) },
  { name: 'moderation-handled', ...MODERATION, act: openSection('handled') },
  { name: 'moderation-suspended', ...MODERATION, act: openSection('suspended') },
  { name: 'moderation-terms', ...MODERATION, act: openSection('terms') },
  {
    name: 'moderation-remove',
    ...MODERATION,
    act: ({ t, page }) => page.getByLabel(t('moderation.actions.remove')).first().click(),
  },
  {
    name: 'moderation-suspend',
    ...MODERATION,
    act: ({ t, page }) => page.getByLabel(t('moderation.actions.suspend')).first().click(),
  },
  { name: 'moderation-loading', ...MODERATION, state: 'loading' },
  { name: 'moderation-error', ...MODERATION, state: 'error' },
  { name: 'moderation-offline', ...MODERATION, state: 'offlineUncached' },
  { name: 'moderation-forbidden', route: 'Moderation' },
  {
    // After the other moderation scenes, since it empties the queue.
    name: 'moderation-empty',
    ...MODERATION,
    prepare: ({ firestore }) => firestore.recursiveDelete(firestore.collection('reports')),
  },

  { name: 'suspended', member: 'suspended' },
];
