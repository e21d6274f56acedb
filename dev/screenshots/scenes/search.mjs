const SEARCH_TEXTS = { ar: 'خط', en: 'po' };

function searchFor(getText) {
  return ({ fillField, t, locale }) => fillField(t('search.placeholder'), getText(locale));
}

function createInterceptedScene(state) {
  return {
    name: state,
    route: 'Search',
    async act(context) {
      await context.interceptRequests(state);
      await searchFor((locale) => SEARCH_TEXTS[locale])(context);
    },
  };
}

export default [
  { name: 'prompt', route: 'Search' },
  { name: 'results', route: 'Search', act: searchFor((locale) => SEARCH_TEXTS[locale]) },
  {
    name: 'locked',
    member: 'free',
    route: 'Search',
    act: searchFor((locale) => (locale === 'ar' ? 'هويه' : 'brand')),
  },
  { name: 'members', route: 'Search', act: searchFor((locale) => (locale === 'ar' ? 'عمر' : 'ada')) },
  { name: 'empty', route: 'Search', act: searchFor((locale) => (locale === 'ar' ? 'زرافه' : 'giraffe')) },
  { name: 'offline', route: 'Search', state: 'offline', act: searchFor((locale) => SEARCH_TEXTS[locale]) },
  createInterceptedScene('loading'),
  createInterceptedScene('error'),
];
