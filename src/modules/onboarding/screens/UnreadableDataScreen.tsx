import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Button, ConfirmButton, FieldError } from '@/components/ui';
import { useActions, useAppState } from '@/hooks';
import { t } from '@/i18n';
import { STORAGE_KEYS } from '@/store';

export function UnreadableDataScreen(): ReactElement {
  const readFailures = useAppState((state) => state.readFailures);
  const { loadStoredData, resetUnreadableData } = useActions();
  const canRetry = readFailures.some(({ cause }) => cause === 'readError');
  const affectsSchedule = readFailures.some(({ key }) => key !== STORAGE_KEYS.recentPlaces);
  const scope = affectsSchedule ? 'schedule' : 'recents';
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  async function handleRetry(): Promise<void> {
    setHasRetryFailed(false);
    await loadStoredData();
    // A successful retry has unmounted this screen by now.
    setHasRetryFailed(true);
  }

  return (
    <Screen
      footer={
        <>
          {hasRetryFailed && <FieldError message={t('unreadable.retryFailed')} />}
          {canRetry && <Button label={t('app.retry')} onPress={handleRetry} />}
          <ConfirmButton
            label={t(`unreadable.${scope}Reset`)}
            question={t(`unreadable.${scope}Confirm`)}
            consequence={t(`unreadable.${scope}ConfirmDetail`)}
            confirmLabel={t('unreadable.reset')}
            onConfirm={resetUnreadableData}
          />
        </>
      }
    >
      <EmptyState
        isFailure
        icon={FileX}
        title={t('unreadable.title')}
        detail={t(`unreadable.${canRetry ? 'readError' : scope}`)}
      />
    </Screen>
  );
}
