import { useFocusEffect } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../hooks/useSession';
import { holdScreenGuard } from '../services/screenGuardService';
import { colors } from '../theme';
import { layout } from '../theme/layout';
import { Button } from './Button';
import { Message } from './Message';

/** Wraps a screen that shows a work. After a screenshot that got through, it covers the work. */
export function Guarded({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { screenGuard } = useSession();
  const [isCovered, setIsCovered] = useState(false);

  // Held while mounted, not only while focused: a back swipe shows a screen before it has focus.
  useEffect(() => holdScreenGuard(screenGuard), [screenGuard]);
  useFocusEffect(
    useCallback(() => screenGuard.onScreenshot(() => setIsCovered(true)), [screenGuard]),
  );

  return (
    <View style={layout.fill}>
      <View aria-hidden={isCovered} style={layout.fill}>
        {children}
      </View>
      {isCovered && (
        <View role="alert" style={[StyleSheet.absoluteFill, layout.centered, styles.cover]}>
          <Message icon={ShieldAlert} text={t('work.screenshot.notice')}>
            <Button label={t('work.screenshot.goOn')} onPress={() => setIsCovered(false)} />
          </Message>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.page },
});
