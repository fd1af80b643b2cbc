import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useActions, useAppState } from '@/hooks';
import { t } from '@/i18n';
import type { WriteFailure } from '@/store';

import { Notice, Page, type PageProps } from './ui';

function WriteFailureNotice({ failure }: { failure: WriteFailure }): ReactElement | null {
  const { dismissWriteFailure } = useActions();
  if (!useIsFocused()) return null;
  return (
    <Notice
      isAlert
      tone="error"
      icon={CircleAlert}
      title={t(`writeFailure.${failure}`)}
      detail={t(`writeFailure.${failure}Detail`)}
      onDismiss={dismissWriteFailure}
    />
  );
}

/** The page of a route. Whichever route has the focus reports a failed write. */
export function Screen({ pinned, ...props }: PageProps): ReactElement {
  const failure = useAppState((state) => state.writeFailure);
  const pinnedContent = (failure ?? pinned) && (
    <>
      {failure && <WriteFailureNotice failure={failure} />}
      {pinned}
    </>
  );
  return <Page pinned={pinnedContent} {...props} />;
}
