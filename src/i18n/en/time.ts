/** Times, dates and shifts, as every screen words them. */
export const time = {
  duration: {
    hours: '%{hours} h',
    minutes: '%{minutes} m',
    hoursAndMinutes: '%{hours} h %{minutes} m',
    earlier: '%{duration} earlier',
    later: '%{duration} later',
  },
  time: {
    am: 'AM',
    pm: 'PM',
    midnight: 'midnight',
    utcOffset: 'UTC%{offset}',
  },
  date: {
    yesterday: 'Yesterday, %{date}',
    today: 'Today, %{date}',
    tomorrow: 'Tomorrow, %{date}',
  },
  shift: {
    badgeOneDay: '%{offset} day',
    badgeDays: '%{offset} days',
    endDay: 'ends %{weekday}',
    endDayWithOffset: 'ends %{weekday} (%{offset})',
    atBase: '%{weekday} %{range} in %{place}',
    night: '%{weekday} night',
    nightStart: '%{time} (%{night})',
    startsAt: 'Starts %{weekday} %{time}',
    startsTonight: 'Work starts tonight at %{time}',
    runsUntil: '%{weekday}’s shift runs until %{time}',
    longer: 'The clock change makes %{weekday}’s shift %{duration} longer.',
    shorter: 'The clock change makes %{weekday}’s shift %{duration} shorter.',
  },
  dstNote: {
    shiftInGap: '%{time} doesn’t exist in %{place} that night, so this shift is skipped.',
    startInGap:
      '%{time} doesn’t exist in %{place} that night, so your shift starts at %{actual} there.',
    endInGap:
      '%{time} doesn’t exist in %{place} that night, so your shift ends at %{actual} there.',
    startInFold:
      '%{time} happens twice in %{place} that night. Your shift starts at the first one.',
    endInFold: '%{time} happens twice in %{place} that night. Your shift ends at the first one.',
  },
  clockChange: {
    forward: 'Clocks go forward %{duration} in %{place}.',
    back: 'Clocks go back %{duration} in %{place}.',
    forwardOn: '%{place}’s clocks go forward on %{date}.',
    backOn: '%{place}’s clocks go back on %{date}.',
    forwardOnPast: '%{place}’s clocks went forward on %{date}.',
    backOnPast: '%{place}’s clocks went back on %{date}.',
    startFrom: 'From %{date} you start at %{time}, %{change}.',
    startFromToday: 'From today you start at %{time}, %{change}.',
    startOn: 'On %{date} you start at %{time}, %{change}.',
    startOnToday: 'Today you start at %{time}, %{change}.',
  },
  segment: {
    work: 'Work',
    free: 'Free',
    carriedFree: 'Free',
    asleep: 'Asleep',
    leftFrom: 'left from %{weekday}',
    freeTotal: '%{duration} free',
    workTotal: '%{duration} work',
    noFreeTime: 'No free time',
    noWork: 'No work',
  },
} as const;
