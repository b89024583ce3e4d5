import type { Profile } from '@meguri/domain/user';
import type { Work } from '@meguri/domain/work';
import { useQueryClient } from '@tanstack/react-query';
import { difference, uniq, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { pagedQuery, usePaged, type Paged } from '../../shared/hooks/usePaged';
import { profileQuery } from '../../shared/hooks/useProfile';
import { useSession } from '../../shared/hooks/useSession';
import { useSettled } from '../../shared/hooks/useSettled';
import { useViewer } from '../../shared/hooks/useViewer';
import { workKeys } from '../../shared/services/workCache';
import { searchCreators, searchWorks, type Cursors } from './SearchService';
import { parseSearch, type Scope, type Search } from './SearchTransform';

// Every pause in typing is a search. Kept, they would crowd what was read out of the offline cache.
const SHORT_LIVED = { gcTime: 60_000, meta: { isTransient: true } };

export function useSearch() {
  const [typed, setTyped] = useState('');
  const settled = useSettled(typed);
  const [scope, setScope] = useState<Scope>('works');

  function type(text: string): void {
    setTyped(text);
    setScope(parseSearch(text)?.scope ?? scope);
  }

  return { typed, type, scope, setScope, search: typed && settled ? parseSearch(settled) : null };
}

export function useFoundWorks(search: Search): Paged<Work> {
  const session = useSession();
  const found = usePaged({
    ...pagedQuery<Work, Cursors>(workKeys.list('found', search.text), cursors =>
      searchWorks(session, search, cursors),
    ),
    ...SHORT_LIVED,
  });
  const items = useMemo(() => found.items && uniqBy(found.items, work => work.id), [found.items]);
  return { ...found, items };
}

/** Their uids. The profiles go to the cache, where the rows look for them. */
export function useFoundCreators(search: Search): Paged<string> {
  const session = useSession();
  const client = useQueryClient();
  const { blockedIds } = useViewer();

  function keep(profile: Profile): string {
    client.setQueryData(profileQuery(session, profile.authSubject).queryKey, profile);
    return profile.authSubject;
  }

  const found = usePaged({
    ...pagedQuery<string, Cursors>(['foundCreators', search.text], async cursors => {
      const { items, next } = await searchCreators(session, search, cursors);
      return { items: items.map(keep), next };
    }),
    ...SHORT_LIVED,
  });
  return { ...found, items: found.items && difference(uniq(found.items), blockedIds) };
}
