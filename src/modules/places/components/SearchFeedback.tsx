import Earth from 'lucide-react-native/icons/earth';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Button, Notice } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { t } from '@/i18n';

import type { PlaceSearchState } from '../hooks/usePlaceSearch';

interface Props {
  search: PlaceSearchState;
  /** Shown before the first query. */
  tip: string | null;
}

/** What the picker shows in place of results. */
export function SearchFeedback({ search, tip }: Props): ReactElement | null {
  const { status, places, retry } = search;
  const hasResults = status === 'done' && places.length > 0;
  useAnnouncement(hasResults ? t('picker.resultCount', { total: places.length }) : null);

  switch (status) {
    case 'idle':
      return tip === null ? null : <EmptyState icon={Earth} detail={tip} />;
    case 'loading':
      return null;
    case 'done':
      return hasResults ? null : (
        <EmptyState
          icon={SearchX}
          title={t('picker.noResults')}
          detail={t('picker.noResultsTip')}
        />
      );
    case 'offline':
    case 'failed':
      return (
        <Notice isAlert icon={WifiOff} title={t('picker.offline')} detail={t('picker.offlineTip')}>
          {status === 'failed' && (
            <Button variant="secondary" label={t('app.retry')} onPress={retry} />
          )}
        </Notice>
      );
  }
}
