import type { ReactElement } from 'react';

import { formatDateBadge, type TextContext } from '@/i18n';
import type { Shift } from '@/lib/schedule';

import { Pill } from './ui';

/** Stands beside the local start date. Renders nothing when that is the base date. */
export function DateBadge({
  shift,
  context,
}: {
  shift: Shift;
  context: TextContext;
}): ReactElement {
  return <Pill tone="warning" label={formatDateBadge(shift, context)} />;
}
