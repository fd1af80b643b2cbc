// Runs in a child process, because a process reads TZ only at start-up.
import { computeFreeWindows, convertShift, getShiftStatus } from '@/lib/schedule';
import { createBundledZoneRules } from '@/lib/timezone';

import { buildSchedule } from './builders';
import fixture from './fixtures/conversion-cases.json';

const zoneRules = createBundledZoneRules();

const results = fixture.cases.map((conversionCase) => {
  const schedule = buildSchedule(conversionCase.schedule);
  return {
    shift: convertShift(schedule, conversionCase.baseDate, zoneRules),
    freeWindows: computeFreeWindows(schedule, conversionCase.localDate, zoneRules),
    status: getShiftStatus(schedule, Date.parse(conversionCase.now), zoneRules).status,
  };
});

console.log(
  JSON.stringify({ hostZone: Intl.DateTimeFormat().resolvedOptions().timeZone, results }),
);
