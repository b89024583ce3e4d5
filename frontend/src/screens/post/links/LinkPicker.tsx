import type { Work } from '@meguri/domain/work';
import { useMutation } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FailureText } from '../../../shared/components/ErrorText';
import { Input } from '../../../shared/components/Input';
import { Message } from '../../../shared/components/Message';
import { PagedList } from '../../../shared/components/PagedList';
import { Pill } from '../../../shared/components/Pill';
import { ListBody, Screen } from '../../../shared/components/Screen';
import { TopBar } from '../../../shared/components/TopBar';
import { WorkRow } from '../../../shared/components/WorkRow';
import { useSession } from '../../../shared/hooks/useSession';
import { useSettled } from '../../../shared/hooks/useSettled';
import { layout } from '../../../shared/theme/layout';
import type { LinkKind } from '../drafts/draft';
import { checkPlaceIsFree } from './LinkService';
import { SHELVES, useCandidates, type CandidateSource } from './useCandidates';

interface Props {
  workId: string;
  kind: LinkKind;
  linkedIds: string[];
  onPick: (work: Work) => void;
  onClose: () => void;
}

export function LinkPicker({ workId, kind, linkedIds, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const [shelf, setShelf] = useState<CandidateSource['shelf']>('own');
  const [typed, setTyped] = useState('');
  const isRelated = kind === 'related';
  const title = t(`post.links.add.${kind}`);

  const candidates = useCandidates(
    { shelf, typed: useSettled(typed.trim()) ?? '' },
    ({ id, creatorId }) =>
      id !== workId && !linkedIds.includes(id) && (isRelated || creatorId === session.uid),
  );
  const check = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (target: Work) => checkPlaceIsFree(session, workId, { kind, target }),
  });

  return (
    <Modal statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen>
          <TopBar title={title} onBack={onClose} />
          <ListBody>
            <View style={[layout.gutter, layout.stack]}>
              <Input
                label={t('post.links.find')}
                placeholder={t('post.links.find')}
                value={typed}
                onChangeText={setTyped}
                autoCapitalize="none"
                enterKeyHint="search"
              />
              {isRelated && typed === '' && (
                <View role="radiogroup" style={layout.row}>
                  {SHELVES.map(each => (
                    <Pill
                      key={each}
                      label={t(`post.links.shelves.${each}`)}
                      isChosen={each === shelf}
                      onPress={() => setShelf(each)}
                    />
                  ))}
                </View>
              )}
              <FailureText error={check.error} />
            </View>
            <PagedList
              list={candidates}
              keyExtractor={work => work.id}
              renderItem={({ item }) => (
                <WorkRow
                  work={item}
                  onPress={() => check.mutate(item, { onSuccess: () => onPick(item) })}
                />
              )}
              empty={
                <Message
                  icon={SearchX}
                  text={t(isRelated ? 'post.links.noneFound' : 'post.links.noOwnFound')}
                />
              }
              contentContainerStyle={layout.gutter}
            />
          </ListBody>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
