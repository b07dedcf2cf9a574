import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SPACE } from '@/constants/theme';
import type { Data } from '@/hooks/use-data';
import { useTheme } from '@/hooks/use-theme';
import { AppError, describeError, isDamage } from '@/utils/app-error';

import { Notice } from '../display/notice';

type Props<T> = { query: Data<T>; children: (data: T) => ReactNode };

/** Its children once the data is there; until then a spinner, or the failure with a way to retry. */
export function Loaded<T>({ query, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.error) {
    const message =
      query.error instanceof AppError || isDamage(query.error)
        ? describeError(query.error)
        : t('common.errors.couldNotLoad');
    return (
      <Notice
        isError
        message={message}
        action={{ label: t('common.tryAgain'), onPress: query.reload }}
      />
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: { padding: SPACE.xxl },
});
