function openIdentityStep({ t, pressElement }) {
  return pressElement(t('deletion.continue'));
}

export default [
  { name: 'choice', route: 'DeleteAccount' },
  { name: 'identity', route: 'DeleteAccount', act: openIdentityStep },
  { name: 'identity-offline', route: 'DeleteAccount', state: 'offline', act: openIdentityStep },
  {
    name: 'confirmation',
    route: 'DeleteAccount',
    async act(context) {
      const { t, members, fillField, pressElement } = context;
      await openIdentityStep(context);
      await fillField(t('accounts.password'), members.pro.password);
      await pressElement(t('accounts.reauthentication.submit'));
      await context.findElement(t('deletion.confirm')).waitFor();
    },
  },
];
