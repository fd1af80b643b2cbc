import type { ReactElement, ReactNode } from 'react';

import { DateBadge } from '@/components/DateBadge';
import { Caption, Row, Text } from '@/components/ui';
import { formatNightNotes, type TextContext } from '@/i18n';
import type { Shift } from '@/lib/schedule';

interface Props {
  shift: Shift;
  context: TextContext;
  /** When two shifts share a date, each carries its own badge. */
  hasBadge: boolean;
  /** Shown at the trailing end of the last line. */
  children: ReactNode;
}

export function LocalHours({ shift, context, hasBadge, children }: Props): ReactElement {
  const { formatter } = context;
  const notes = formatNightNotes(shift, context);
  return (
    <>
      <Row wrap spread={!notes}>
        {hasBadge && <DateBadge shift={shift} context={context} />}
        <Text variant={formatter.use24h ? 'heading' : 'bodyStrong'}>
          {formatter.formatSpan(shift)}
        </Text>
        {!notes && children}
      </Row>
      {notes !== '' && (
        <Row spread wrap>
          <Caption>{notes}</Caption>
          {children}
        </Row>
      )}
    </>
  );
}
