import { actionsFor, type Action } from '@meguri/domain/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Text } from '../../../shared/components/Text';
import { useSession } from '../../../shared/hooks/useSession';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { CaseFile } from '../ModerationService';
import { useDecision } from '../useModeration';

export function CaseActions({ reported }: { reported: CaseFile }) {
  const { t } = useTranslation();
  const isOwnCase = reported.ownerId === useSession().uid;
  const [asked, setAsked] = useState<Action | null>(null);
  const decision = useDecision(reported);

  function close(): void {
    setAsked(null);
    decision.reset();
  }

  return (
    <BottomBar>
      {isOwnCase ? (
        <Text variant="note">{t('moderation.ownCase')}</Text>
      ) : (
        <View style={layout.wrap}>
          {actionsFor(reported.status, reported.standing).map(action => (
            <Button
              key={action}
              variant={action === 'hide' ? 'filled' : 'outlined'}
              label={t(`moderation.actions.${action}.label`)}
              onPress={() => setAsked(action)}
              style={styles.action}
            />
          ))}
        </View>
      )}
      {asked && (
        <ConfirmDialog
          title={t(`moderation.actions.${asked}.question`)}
          message={t(`moderation.actions.${asked}.effect`)}
          confirmLabel={t(`moderation.actions.${asked}.label`)}
          onConfirm={() => decision.mutate(asked, { onSuccess: close })}
          onClose={close}
          isBusy={decision.isPending}
          error={decision.error}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: space.md },
});
