import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchPrompt from '../../components/search/SearchPrompt';
import SearchResultList from '../../components/search/SearchResultList';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { getSearchWords } from '../../functions/shared/searchTokens';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SEARCH_SCOPES } from '../../services/search/fetchSearchPage';

export default function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [scope, setScope] = useState('all');
  const searchText = useDebouncedValue(text);

  const scopeChips = (
    <ChipRow>
      {['all', ...SEARCH_SCOPES].map((name) => (
        <Chip
          key={name}
          label={t(`search.scopes.${name}`)}
          isSelected={name === scope}
          onPress={() => setScope(name)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen
      isCurved
      avoidsKeyboard
      title={<SearchField autoFocus label={t('search.placeholder')} value={text} onChangeText={setText} />}
      headerContent={scopeChips}
    >
      {getSearchWords(searchText).length > 0 ? (
        <SearchResultList scope={scope} text={searchText} onSelectScope={setScope} />
      ) : (
        <SearchPrompt />
      )}
    </Screen>
  );
}
