import type { AppDriver, UrlParameters } from '../appDriver';
import { runWithPreview } from '../preview';

interface Screenshot {
  colorScheme: 'light' | 'dark';
  parameters?: UrlParameters;
  navigate?: (app: AppDriver) => Promise<void>;
}

const SCREENSHOTS: Record<string, Screenshot> = {
  today: { colorScheme: 'light' },
  week: {
    colorScheme: 'dark',
    parameters: {
      baseQuery: 'Los Angeles',
      currentQuery: 'Tokyo',
      shiftHours: '17:00-01:00',
      now: '2027-06-14T01:00Z',
    },
    navigate: (app) => app.openTab('Week'),
  },
  day: { colorScheme: 'light', navigate: (app) => app.pressButtons(/^From Mon 15 Mar/) },
  places: {
    colorScheme: 'dark',
    async navigate(app) {
      await app.openCurrentPlacePicker();
      await app.typeQuery('ba');
      await app.getPlaceRows('results').first().waitFor();
    },
  },
};

void runWithPreview(async (createDriver) => {
  for (const [name, { colorScheme, parameters, navigate }] of Object.entries(SCREENSHOTS)) {
    const app = await createDriver({ colorScheme, deviceScaleFactor: 2, reducedMotion: 'reduce' });
    await app.page.clock.setFixedTime(0);
    await app.openSchedule(parameters);
    await app.getTab('Today').waitFor();
    await navigate?.(app);
    await app.page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
});
