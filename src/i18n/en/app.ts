/** Shared actions, failures, Settings and Credits. */
export const app = {
  app: {
    name: 'Farshift',
    cancel: 'Cancel',
    close: 'Close',
    dismiss: 'Dismiss',
    retry: 'Try again',
    backTo: 'Back to %{screen}',
  },
  writeFailure: {
    save: 'Couldn’t save on this phone.',
    saveDetail: 'Nothing was lost. Please try again.',
    recentPlaces: 'Couldn’t update your recent places.',
    recentPlacesDetail: 'The place you chose is in use.',
    delete: 'Couldn’t delete your data.',
    deleteDetail: 'Some of it may still be on this phone. Please try again.',
  },
  unreadable: {
    title: 'Saved schedule could not be read',
    readError:
      'Your phone didn’t let Farshift open its storage. This often passes, so try again first.',
    schedule:
      'It is damaged, or was saved by a newer version of Farshift. Nothing has been changed. Update the app, or reset and set up again.',
    recents:
      'Only the list of recent places is damaged. A reset clears that list and keeps your places and hours.',
    retryFailed: 'It still can’t be read. Restarting the phone may help.',
    scheduleReset: 'Reset schedule',
    scheduleConfirm: 'Reset your schedule?',
    scheduleConfirmDetail: 'You’ll choose your places and hours again. This can’t be undone.',
    recentsReset: 'Reset recent places',
    recentsConfirm: 'Reset recent places?',
    recentsConfirmDetail: 'The list starts empty. Your places and hours stay as they are.',
    reset: 'Reset',
  },
  crash: {
    title: 'Something went wrong',
    detail: 'Farshift couldn’t show this screen. Your schedule is still safe on this phone.',
  },
  settings: {
    title: 'Settings',
    showSeconds: 'Show seconds on clocks',
    about: 'About',
    privacy: 'Your data stays on this device',
    privacyDetail: 'No account and no tracking. We collect nothing.',
    sharing: 'What can leave this phone',
    sharingGeocoder:
      'When you tap “Use my location”, your phone sends your position, rounded to about 1 km, to its maps provider (usually Apple or Google) to name the place.',
    networkSharing:
      'When you tap “Use approximate location”, a lookup service sees your IP address. Your searches and your hours are never sent.',
    timeZoneSharing: 'Farshift sends nothing else.',
    zoneRules: 'Time zone rules',
    bundledRules: 'Built in, edition %{edition}',
    deviceRules: 'From this phone, which is as current as the built-in edition %{edition}',
    deleteAll: 'Delete all data',
    deleteConfirm: 'Delete all data?',
    deleteConfirmDetail:
      'Your schedule and recent places will be removed from this phone. This can’t be undone.',
    delete: 'Delete',
    version: 'Farshift %{version}',
  },
  credits: {
    title: 'Credits and licences',
    data: 'Data',
    software: 'Open-source software',
    places: 'Place names',
    placesDetail: 'Adapted from GeoNames (geonames.org), licensed under CC BY 4.0.',
    boundaries: 'Time zone boundaries',
    boundariesDetail:
      'From timezone-boundary-builder, through geo-tz and tz-lookup. © OpenStreetMap contributors, licensed under the ODbL.',
    rules: 'Time zone rules',
    rulesDetail: 'The IANA time zone database, in the public domain, through Moment Timezone.',
  },
} as const;
