import { assert, constantFrom, integer, nat, property, record, subarray } from 'fast-check';
import moment from 'moment-timezone';
import metadata from 'moment-timezone/data/meta/latest.json';

import { createBundledZoneRules, DAY_MS, formatIsoTime, MINUTE_MS } from '@/lib/timezone';
import { buildSchedule, EVERY_WEEKDAY } from '@test/builders';

import {
  buildDayModel,
  buildWeekModel,
  computeFreeWindows,
  convertShift,
  findActiveShift,
  findUpcomingStartChange,
  getMinutesOutsideAwake,
  getShiftStatus,
  listClockChanges,
  suggestAwakeHours,
} from '..';

const zoneRules = createBundledZoneRules();
const zones = Object.keys(metadata.zones);
const FIRST_DAY = Date.UTC(2025, 1, 1) / DAY_MS;
const LAST_DAY = Date.UTC(2037, 10, 1) / DAY_MS;

const getIsoDate = (epochDay) => new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
const listRange = (first, count) => Array.from({ length: count }, (_, index) => first + index);
const formatStep = (stepIndex) => formatIsoTime((stepIndex * 5) % 1440);

function listTransitionDays(timeZone) {
  return moment.tz
    .zone(timeZone)
    .untils.map((untilMs) => Math.floor(untilMs / DAY_MS))
    .filter((epochDay) => epochDay >= FIRST_DAY && epochDay <= LAST_DAY);
}

/** A schedule with a date that is within two days of a transition, if either zone has one. */
const scenarios = record({
  baseZone: constantFrom(...zones),
  currentZone: constantFrom(...zones),
  workdays: subarray(EVERY_WEEKDAY, { minLength: 1 }),
  startStep: nat(287),
  stepCount: integer({ min: 3, max: 192 }),
  awakeStart: nat(287).map(formatStep),
  awakeEnd: nat(287).map(formatStep),
  randomDay: integer({ min: FIRST_DAY, max: LAST_DAY }),
  dayOffset: integer({ min: -2, max: 2 }),
  nowStep: nat(287),
}).map(({ startStep, stepCount, randomDay, dayOffset, nowStep, ...fields }) => {
  const days = [randomDay, ...[fields.baseZone, fields.currentZone].flatMap(listTransitionDays)];
  const epochDay = days[randomDay % days.length] + dayOffset;
  const shiftHours = {
    shiftStart: formatStep(startStep),
    shiftEnd: formatStep(startStep + stepCount),
  };
  return {
    schedule: buildSchedule({ ...fields, ...shiftHours }),
    epochDay,
    nowMs: epochDay * DAY_MS + nowStep * 5 * MINUTE_MS,
  };
});

function checkScenarios(predicate) {
  assert(property(scenarios, predicate), { seed: 20270107, numRuns: 600 });
}

/** Reference: scans for the first instant whose wall time is not before the requested one. */
function scanInstant(timeZone, epochDay, time) {
  const zone = moment.tz.zone(timeZone);
  const wallMs = Date.parse(`${getIsoDate(epochDay)}T${time}Z`);
  let epochMs = wallMs + (zone.utcOffset(wallMs) - 150) * MINUTE_MS;
  while (epochMs - zone.utcOffset(epochMs) * MINUTE_MS < wallMs) epochMs += 5 * MINUTE_MS;
  return epochMs;
}

function scanRange(timeZone, epochDay, start, end) {
  return {
    startMs: scanInstant(timeZone, epochDay, start),
    endMs: scanInstant(timeZone, end <= start ? epochDay + 1 : epochDay, end),
  };
}

function scanShifts({ workdays, basePlace, shiftStart, shiftEnd }, firstDay, dayCount) {
  return listRange(firstDay, dayCount)
    .filter((baseDay) => workdays.includes(new Date(baseDay * DAY_MS).getUTCDay()))
    .map((baseDay) => ({
      baseDay,
      ...scanRange(basePlace.timeZone, baseDay, shiftStart, shiftEnd),
    }));
}

const formatLocal = (schedule, epochMs) =>
  moment.tz(epochMs, schedule.currentPlace.timeZone).format('YYYY-MM-DDTHH:mmZ');

it('converts a shift as the reference scan does', () => {
  checkScenarios(({ schedule, epochDay }) => {
    const shift = convertShift(schedule, getIsoDate(epochDay), zoneRules);
    expect(shift ? [[shift.localStart, shift.localEnd]] : []).toEqual(
      scanShifts(schedule, epochDay, 1).map(({ startMs, endMs }) =>
        [startMs, endMs].map((epochMs) => formatLocal(schedule, epochMs)),
      ),
    );
  });
});

it('returns sorted, disjoint windows that equal a minute-by-minute count', () => {
  checkScenarios(({ schedule, epochDay }) => {
    const { currentPlace, awakeStart, awakeEnd } = schedule;
    const awake = scanRange(currentPlace.timeZone, epochDay, awakeStart, awakeEnd);
    const shifts = scanShifts(schedule, epochDay - 3, 7);
    const runs = [];
    for (let epochMs = awake.startMs; epochMs < awake.endMs; epochMs += MINUTE_MS) {
      if (shifts.some(({ startMs, endMs }) => epochMs >= startMs && epochMs < endMs)) continue;
      if (runs.at(-1)?.endMs !== epochMs) runs.push({ startMs: epochMs, minutes: 0 });
      runs.at(-1).endMs = epochMs + MINUTE_MS;
      runs.at(-1).minutes++;
    }
    expect(computeFreeWindows(schedule, getIsoDate(epochDay), zoneRules)).toEqual(
      runs
        .filter(({ minutes }) => minutes >= 15)
        .map(({ startMs, endMs, minutes }) => ({
          start: formatLocal(schedule, startMs),
          end: formatLocal(schedule, endMs),
          minutes,
        })),
    );
  });
});

it('classifies the status as the reference scan does', () => {
  checkScenarios(({ schedule, epochDay, nowMs }) => {
    const shifts = scanShifts(schedule, epochDay - 3, 20).filter((s) => s.endMs > s.startMs);
    const localDay = Date.parse(formatLocal(schedule, nowMs).slice(0, 10)) / DAY_MS;
    const day = scanRange(schedule.currentPlace.timeZone, localDay, '00:00', '00:00');
    const active = shifts.find(({ endMs }) => endMs > nowMs);
    const conditions = {
      working: active.startMs <= nowMs,
      upcoming: active.startMs < day.endMs || active.startMs <= nowMs + DAY_MS,
      ended: shifts.some(({ startMs, endMs }) => startMs < day.endMs && endMs > day.startMs),
      off: true,
    };
    expect(getShiftStatus(schedule, nowMs, zoneRules)).toMatchObject({
      status: Object.keys(conditions).find((status) => conditions[status]),
      shift: { baseDate: getIsoDate(active.baseDay) },
    });
  });
});

it('lists every shift exactly once in consecutive weeks', () => {
  checkScenarios(({ schedule, epochDay }) => {
    const days = [epochDay - 7, epochDay].flatMap((day) =>
      buildWeekModel(schedule, day, zoneRules),
    );
    const expectedShifts = scanShifts(schedule, epochDay - 10, 20).filter(
      ({ startMs }) => startMs >= days[0].interval.startMs && startMs < days[13].interval.endMs,
    );
    expect(days.flatMap((day) => day.startingShifts.map(({ baseDay }) => baseDay))).toEqual(
      expectedShifts.map(({ baseDay }) => baseDay),
    );
  });
});

it('covers a day with disjoint segments, except for remainders too short to list', () => {
  checkScenarios(({ schedule, epochDay }) => {
    const { segments, interval } = buildDayModel(schedule, epochDay, zoneRules);
    const ends = [interval.startMs, ...segments.map(({ endMs }) => endMs)];
    const starts = [...segments.map(({ startMs }) => startMs), interval.endMs];
    const gapsMinutes = starts.map((startMs, index) => (startMs - ends[index]) / MINUTE_MS);
    // With 24 awake hours, the dropped remainders of two dates can be adjacent.
    expect(gapsMinutes.filter((minutes) => minutes < 0 || minutes >= 30)).toEqual([]);
  });
});

it('suggests awake hours that contain the shift', () => {
  checkScenarios(({ schedule, nowMs }) => {
    const shift = findActiveShift(schedule, nowMs, zoneRules);
    const surroundings = { startMs: shift.startMs - DAY_MS, endMs: shift.endMs + DAY_MS };
    // A shift can end in the second pass of a fold, which no awake wall time resolves to.
    if (listClockChanges(schedule, surroundings, zoneRules).some((c) => c.deltaMinutes < 0)) return;
    const adjusted = { ...schedule, ...suggestAwakeHours(schedule, shift, zoneRules)?.hours };
    expect(getMinutesOutsideAwake(adjusted, shift, zoneRules)).toBe(0);
    expect(suggestAwakeHours(adjusted, shift, zoneRules)).toBeNull();
  });
});

it('reports only future start changes, each with a cause', () => {
  checkScenarios(({ schedule, nowMs }) => {
    const change = findUpcomingStartChange(schedule, nowMs, zoneRules);
    if (!change) return;
    expect(change.shift.startMs).toBeGreaterThan(nowMs);
    expect(change.causes.length).toBeGreaterThan(0);
  });
});
