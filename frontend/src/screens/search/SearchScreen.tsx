import Clock from 'lucide-react-native/icons/clock';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../shared/components/Button';
import { Message } from '../../shared/components/Message';
import { PillBar } from '../../shared/components/PillBar';
import { Screen, ScrollBody } from '../../shared/components/Screen';
import { FoundCreators, FoundWorks } from './components/Results';
import { SearchBar } from './components/SearchBar';
import { SCOPES } from './SearchTransform';
import { useSearch } from './useSearch';

const RESULTS = { works: FoundWorks, creators: FoundCreators };

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { typed, type, scope, setScope, search } = useSearch();
  const Results = RESULTS[scope];
  const otherScope = scope === 'works' ? 'creators' : 'works';

  return (
    <Screen>
      <SearchBar typed={typed} onType={type} onBack={navigation.goBack} />
      <PillBar
        values={SCOPES}
        chosen={scope}
        labelOf={choice => t(`search.${choice}.name`)}
        onChange={setScope}
      />
      {search ? (
        <Results
          search={search}
          empty={
            <Message icon={SearchX} text={t(`search.${scope}.empty`)}>
              <Button
                variant="outlined"
                label={t(`search.${otherScope}.instead`)}
                onPress={() => setScope(otherScope)}
              />
            </Message>
          }
        />
      ) : (
        <ScrollBody>
          <Message icon={SearchIcon} text={t('search.intro')}>
            <Button
              variant="outlined"
              icon={Clock}
              label={t('search.recent.title')}
              onPress={() => navigation.navigate('RecentWorks')}
            />
          </Message>
        </ScrollBody>
      )}
    </Screen>
  );
}
