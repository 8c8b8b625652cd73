import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionList } from '../../components/notes/QuestionList';
import { QuestionListState } from '../../components/notes/QuestionListState';
import { SearchBox } from '../../components/search/SearchBox';
import { EmptyState, ErrorState, Header, Screen, SkeletonList } from '../../components/ui';
import { useBankSearch } from '../../hooks/useBankSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { maxResultCount } from '../../storage/bankSearch';

const typingDelayMs = 250;

/** Searches every subject on the device, starting with the route's `subject` parameter. */
export function SearchScreen({ route }) {
  const { t } = useTranslation('search');
  const [typedText, setTypedText] = useState('');
  const search = useBankSearch(useDebouncedValue(typedText, typingDelayMs), route.params?.subject);
  const { data: entries, questionCount } = search;

  function renderState() {
    if (search.error) return <ErrorState error={search.error} onRetry={search.refetch} />;
    if (search.hasTerms && !entries) return <SkeletonList />;
    const searchState = search.hasTerms ? 'noMatches' : 'idle';
    const state = questionCount === 0 ? 'emptyBank' : searchState;
    return (
      <EmptyState
        icon="text-box-search-outline"
        title={t(`${state}.title`)}
        message={t(`${state}.message`, { count: questionCount })}
      />
    );
  }

  return (
    <Screen header={<Header title={t('title')} />} scrollable={false}>
      <SearchBox value={typedText} onChangeText={setTypedText} />
      {entries?.length > 0 ? (
        <QuestionList
          title={t(entries.length < maxResultCount ? 'matchCount' : 'firstMatches', {
            count: entries.length,
          })}
          items={entries.map(({ id, version }) => ({ questionId: id, version }))}
        />
      ) : (
        <QuestionListState>{renderState()}</QuestionListState>
      )}
    </Screen>
  );
}
