import {
  adminFirestore,
  createAccount,
  createClient,
  createMember,
  expectRefusal,
  getDocument,
  waitForDocument,
  waitUntil,
} from '../../support/index.js';

function registerMember(account, fields) {
  return account.callFunction('registerMember', {
    displayName: 'ليلى حداد',
    locale: 'ar',
    acceptsTerms: true,
    ...fields,
  });
}

describe('registerMember', () => {
  test('creates a free, active member and records the acceptance of the terms', async () => {
    const account = await createAccount({ emailVerified: false });
    await registerMember(account, { displayName: '  ليلى   حداد ' });

    expect(await getDocument(`users/${account.uid}`)).toMatchObject({
      displayName: 'ليلى حداد',
      locale: 'ar',
      role: 'member',
      tier: 'free',
      status: 'active',
      xp: 0,
      level: 1,
      termsAcceptedAt: expect.anything(),
    });
  });

  test('ignores a role, tier or XP in the input', async () => {
    const account = await createAccount();
    await registerMember(account, { role: 'moderator', tier: 'pro', xp: 9000 });

    expect(await getDocument(`users/${account.uid}`)).toMatchObject({ role: 'member', tier: 'free', xp: 0 });
  });

  test('does not reset an existing member', async () => {
    const member = await createMember({ status: 'suspended', xp: 500 });
    await registerMember(member);

    expect(await getDocument(`users/${member.uid}`)).toMatchObject({ status: 'suspended', xp: 500 });
  });

  test.each([
    ['unaccepted terms', { acceptsTerms: false }],
    ['a name of one letter', { displayName: 'ل' }],
    ['a name of invisible marks', { displayName: '\u200F \u200E' }],
    ['an unknown language', { locale: 'fr' }],
  ])('refuses %s', async (_name, fields) => {
    await expectRefusal(registerMember(await createAccount(), fields), 'invalidInput');
  });

  test('refuses a signed-out caller', () => expectRefusal(registerMember(createClient()), 'unauthenticated'));
});

describe('the profile', () => {
  test('holds only the public fields', async () => {
    const account = await createAccount();
    await registerMember(account);

    expect(Object.keys(await waitForDocument(`profiles/${account.uid}`)).sort()).toEqual([
      'avatarUrl',
      'badgeIds',
      'createdAt',
      'displayName',
      'id',
      'level',
      'practiceWeeks',
      'role',
      'searchTokens',
      'status',
      'streakWeeks',
      'xp',
    ]);
  });

  test('follows a rename, search tokens included', async () => {
    const member = await createMember();
    await adminFirestore.doc(`users/${member.uid}`).update({ displayName: 'Yusuf' });

    await waitForDocument(`profiles/${member.uid}`, {
      displayName: 'Yusuf',
      searchTokens: expect.arrayContaining(['yusuf']),
    });
  });

  test('is deleted with the account', async () => {
    const member = await createMember();
    await adminFirestore.doc(`users/${member.uid}`).update({ status: 'deleted' });

    await waitUntil(async () => expect(await getDocument(`profiles/${member.uid}`)).toBeNull());
  });
});
