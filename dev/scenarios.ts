const LISBON = 'baseQuery=New+York&currentQuery=Lisbon';

/** Query strings by link text. */
export const SCENARIOS = {
  'Your own setup': '',
  'Before a clock change': `${LISBON}&now=2027-03-08T09:42Z`,
  'Next-day badge':
    'baseQuery=Los+Angeles&currentQuery=Tokyo&shiftHours=17:00-01:00&now=2027-06-14T01:00Z',
  'Previous-day badge': 'baseQuery=Sydney&currentQuery=London&shiftHours=08:00-16:00',
  'Night shift in Bali': 'baseQuery=New+York&currentQuery=Bali',
  'Start in a skipped hour':
    'baseQuery=New+York&currentQuery=Berlin&shiftHours=02:30-10:00&workdays=0123456&now=2027-03-14T05:00Z',
  '12-hour time in Kathmandu': 'baseQuery=London&currentQuery=Kathmandu&use24h=false',
  'Offline, location denied': `${LISBON}&searchMode=offline&deviceLocation=denied`,
  'Unreadable data': 'storageFault=corrupt',
};
