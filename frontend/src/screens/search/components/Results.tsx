import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../shared/components/PagedList';
import { UserRow } from '../../../shared/components/UserRow';
import { WorkGrid } from '../../../shared/components/WorkGrid';
import { space } from '../../../shared/theme';
import type { Search } from '../SearchTransform';
import { useFoundCreators, useFoundWorks } from '../useSearch';

interface Props {
  search: Search;
  empty: ReactElement;
}

export function FoundWorks({ search, empty }: Props) {
  return <WorkGrid list={useFoundWorks(search)} topKey={search.text} empty={empty} />;
}

export function FoundCreators({ search, empty }: Props) {
  return (
    <PagedList
      list={useFoundCreators(search)}
      topKey={search.text}
      keyExtractor={uid => uid}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <UserRow uid={item} />
        </View>
      )}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
