import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../theme';
import { layout } from '../../theme/layout';
import { BlobImage } from '../BlobImage';
import { Button } from '../Button';
import { Text } from '../Text';

interface Props {
  blobPath: string;
  /** Left out for the further slices of a page that has been announced. */
  label?: string;
  style: StyleProp<ViewStyle>;
  /** Shown instead of a spinner until the file is here. */
  placeholder?: ReactNode;
  /** Where a spinner or a failure can be seen, on an image that is taller than the screen. */
  visiblePart: { top: number; height: number };
}

const PATIENCE_MS = 9_000;

/** One file of a page, with its own wait, failure and retry. */
export function PageImage({ blobPath, label, style, placeholder, visiblePart }: Props) {
  const { t } = useTranslation();
  const { status, setStatus, attempt, retry } = useLoading();
  const notice = [layout.centered, styles.notice, visiblePart];

  return (
    <View style={style}>
      <View
        {...(label ? { accessible: true, role: 'img', 'aria-label': label } : null)}
        style={layout.fill}
      >
        <BlobImage
          key={attempt}
          blobPath={blobPath}
          resizeMode="stretch"
          // Android would scale a tall slice down, and blur its lettering.
          resizeMethod="none"
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={layout.fill}
        />
      </View>
      {status !== 'loaded' && (
        <View style={[StyleSheet.absoluteFill, styles.ground]}>{placeholder}</View>
      )}
      {status === 'loading' && !placeholder && (
        <View style={notice}>
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        </View>
      )}
      {status === 'failed' && (
        <View style={notice}>
          <View style={styles.failure}>
            <Text centered>{t('imageReader.failed')}</Text>
            <Button variant="outlined" label={t('common.retry')} onPress={retry} />
          </View>
        </View>
      )}
    </View>
  );
}

interface Loading {
  status: 'loading' | 'loaded' | 'failed';
  attempt: number;
}

const nextAttempt = ({ attempt }: Loading): Loading => ({
  status: 'loading',
  attempt: attempt + 1,
});

function useLoading() {
  const [{ status, attempt }, setLoading] = useState<Loading>({ status: 'loading', attempt: 0 });

  useEffect(() => {
    if (status === 'loading') {
      // The request goes on, so a slow file still shows when it comes.
      const timer = setTimeout(() => setLoading({ status: 'failed', attempt }), PATIENCE_MS);
      return () => clearTimeout(timer);
    }
    return onlineManager.subscribe(isOnline => {
      if (isOnline && status === 'failed') {
        setLoading(nextAttempt);
      }
    });
  }, [attempt, status]);

  return {
    status,
    attempt,
    setStatus: (next: Loading['status']) => setLoading({ status: next, attempt }),
    retry: () => setLoading(nextAttempt),
  };
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.page },
  notice: { position: 'absolute', left: space.lg, right: space.lg },
  failure: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
