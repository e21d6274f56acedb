import { BLANK_MESSAGE_FIELDS } from '../../../functions/shared/messages.js';

const DIRECT_ROUTE = ['Conversation', { conversationId: 'direct-poster-feedback' }];
const GROUP_PARAMS = { conversationId: 'group-type-club' };
const GROUP_ROUTE = ['Conversation', GROUP_PARAMS];
const LONG_PRESS_MS = 700;

const DRAFT_BY_LOCALE = { ar: 'وما رأيك في اللون؟', en: 'And the colour?' };

async function sendDraft({ t, locale, fillField, pressElement }) {
  await fillField(t('chat.messageLabel'), DRAFT_BY_LOCALE[locale]);
  await pressElement(t('common.send'));
}

async function holdRecordButton({ page, t, findElement }) {
  await findElement(t('chat.record')).hover();
  await page.mouse.down();
  await page.getByRole('timer').filter({ hasText: '0:03' }).waitFor();
}

export default [
  { name: 'list', route: 'Chat' },
  { name: 'list-empty', member: 'newcomer', route: 'Chat' },
  { name: 'list-locked', member: 'free', route: 'Chat' },
  { name: 'list-lapsed', member: 'lapsed', route: 'Chat' },
  { name: 'list-loading', route: 'Chat', state: 'loading' },
  { name: 'list-error', route: 'Chat', state: 'error', act: ({ waitForErrorState }) => waitForErrorState() },
  { name: 'list-offline', route: 'Chat', state: 'offline' },
  { name: 'list-offline-uncached', route: 'Chat', state: 'offlineUncached' },

  { name: 'conversation', route: DIRECT_ROUTE },
  { name: 'conversation-english', route: ['Conversation', { conversationId: 'direct-wallet-review' }] },
  { name: 'conversation-group', route: GROUP_ROUTE },
  { name: 'conversation-loading', route: DIRECT_ROUTE, state: 'loading' },
  {
    name: 'conversation-error',
    route: DIRECT_ROUTE,
    state: 'error',
    act: ({ waitForErrorState }) => waitForErrorState(),
  },
  { name: 'conversation-offline-uncached', route: DIRECT_ROUTE, state: 'offlineUncached' },
  { name: 'conversation-unavailable', member: 'newcomer', route: GROUP_ROUTE },
  {
    name: 'conversation-lapsed',
    member: 'lapsed',
    route: ['Conversation', { conversationId: 'direct-logo-sketches' }],
  },
  {
    name: 'conversation-empty',
    route: 'NewChat',
    member: 'noor',
    act: ({ members, pressElement }) => pressElement(members.mentor.displayName),
  },
  { name: 'conversation-scrolled', route: GROUP_ROUTE, act: ({ scrollBy }) => scrollBy(-2000) },
  {
    name: 'conversation-menu',
    route: DIRECT_ROUTE,
    act: ({ t, pressElement }) => pressElement(t('common.more')),
  },
  {
    name: 'message-menu',
    route: GROUP_ROUTE,
    act: ({ findElement }) => findElement(/w3\.org/).click({ delay: LONG_PRESS_MS }),
  },
  {
    name: 'message-offline',
    route: DIRECT_ROUTE,
    state: 'offline',
    async act(context) {
      await holdRecordButton(context);
      await context.page.mouse.up();
      await context.findElement(context.t('chat.waitingForConnection')).waitFor();
      await sendDraft(context);
    },
  },
  {
    name: 'message-failed',
    route: DIRECT_ROUTE,
    async act(context) {
      await context.interceptRequests('error', 'createChatMessage');
      await sendDraft(context);
      await context.findElement(context.t('chat.failed')).waitFor();
    },
  },
  {
    name: 'composer-images',
    route: DIRECT_ROUTE,
    async act({ t, locale, pickImages, fillField, findElement }) {
      await pickImages(t('images.add'), ['desert-palette.jpg', 'colour-wheel.jpg']);
      await findElement(t('images.remove', { position: 2 })).waitFor();
      await fillField(t('chat.messageLabel'), DRAFT_BY_LOCALE[locale]);
    },
  },
  { name: 'recording-hold', route: DIRECT_ROUTE, act: holdRecordButton },
  {
    name: 'recording-tap',
    route: DIRECT_ROUTE,
    act: ({ t, pressElement }) => pressElement(t('chat.record')),
  },
  {
    name: 'recording-interrupted',
    route: DIRECT_ROUTE,
    async act(context) {
      await holdRecordButton(context);
      await context.navigateTo('Alerts');
      await context.page.mouse.up();
      await context.pressElement(context.t('common.back'));
    },
  },

  { name: 'new-chat', route: 'NewChat' },
  { name: 'new-chat-loading', route: 'NewChat', state: 'loading' },
  { name: 'new-chat-error', route: 'NewChat', state: 'error' },
  { name: 'new-chat-offline', route: 'NewChat', state: 'offlineUncached' },
  {
    name: 'new-chat-search',
    route: 'NewChat',
    act: ({ t, fillField }) => fillField(t('chat.searchMembers'), 'عمر'),
  },
  {
    name: 'new-chat-no-results',
    route: 'NewChat',
    act: ({ t, fillField }) => fillField(t('chat.searchMembers'), 'Zorro'),
  },
  {
    name: 'new-group',
    route: 'NewGroup',
    async act({ t, members, fillField, pressElement }) {
      await fillField(t('chat.groupTitle'), t('chat.groupTitlePlaceholder'));
      await pressElement(members.mentor.displayName);
    },
  },
  {
    name: 'new-group-invalid',
    route: 'NewGroup',
    act: ({ t, pressElement }) => pressElement(t('chat.createGroup')),
  },
  { name: 'group-details', route: ['GroupDetails', GROUP_PARAMS] },
  { name: 'group-details-loading', route: ['GroupDetails', GROUP_PARAMS], state: 'loading' },
  { name: 'group-details-offline', route: ['GroupDetails', GROUP_PARAMS], state: 'offlineUncached' },
  {
    name: 'group-leave',
    route: ['GroupDetails', GROUP_PARAMS],
    act: ({ t, pressElement }) => pressElement(t('chat.leave')),
  },
  { name: 'group-add-members', route: ['AddMembers', GROUP_PARAMS] },

  // These change what the scenes above show, so they come last.
  {
    name: 'message-removed',
    member: 'maya',
    route: ['Conversation', { conversationId: 'group-portfolio-crit' }],
    prepare: ({ firestore }) =>
      firestore
        .doc('conversations/group-portfolio-crit/messages/group-portfolio-crit-2')
        .update({ ...BLANK_MESSAGE_FIELDS, status: 'removed' }),
  },
  {
    name: 'message-refused',
    member: 'longName',
    route: ['Conversation', { conversationId: 'direct-logo-sketches' }],
    async act(context) {
      const peerReference = context.firestore.doc('users/lapsed');
      await peerReference.update({ status: 'suspended' });
      await sendDraft(context);
      await context.findElement(new RegExp(context.t('refusals.memberUnavailable'))).waitFor();
      await peerReference.update({ status: 'active' });
    },
  },
  {
    name: 'conversation-blocked',
    member: 'longName',
    route: ['Conversation', { conversationId: 'direct-logo-sketches' }],
    prepare: ({ firestore }) =>
      firestore
        .doc('blocks/longName_lapsed')
        .set({ blockerId: 'longName', blockedId: 'lapsed', createdAt: new Date() }),
  },
];
