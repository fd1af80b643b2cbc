import { tzOffset } from '@date-fns/tz';

import { selectZoneRules, type SelectedZoneRules } from '@/lib/timezone';

export function createZoneRules(): SelectedZoneRules {
  return selectZoneRules((timeZone, epochMs) => tzOffset(timeZone, new Date(epochMs)));
}
