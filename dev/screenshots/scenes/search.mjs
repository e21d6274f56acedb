const COMMON_WORDS = { ar: 'عرب', en: 'po' };

function createSearchAction(textsByLocale) {
  return ({ fillField, t, locale }) => fillField(t('search.placeholder'), textsByLocale[locale]);
}

const searchCommonWord = createSearchAction(COMMON_WORDS);

export default [
  { name: 'prompt', route: 'Search' },
  { name: 'results', route: 'Search', act: searchCommonWord },
  { name: 'locked', member: 'free', route: 'Search', act: createSearchAction({ ar: 'هويه', en: 'brand' }) },
  { name: 'members', route: 'Search', act: createSearchAction({ ar: 'عمر', en: 'ada' }) },
  { name: 'empty', route: 'Search', act: createSearchAction({ ar: 'زرافة', en: 'giraffe' }) },
  { name: 'unfinished', route: 'Search', act: createSearchAction({ ar: 'الت', en: 'الت' }) },
  { name: 'module', route: 'Search', act: createSearchAction({ ar: 'اللون', en: 'colour' }) },
  { name: 'offline', route: 'Search', state: 'offline', act: searchCommonWord },
  { name: 'loading', route: 'Search', state: 'loading', act: searchCommonWord },
  {
    name: 'error',
    route: 'Search',
    state: 'error',
    async act(context) {
      await searchCommonWord(context);
      await context.waitForErrorState();
    },
  },
];
