import type { Locator, Page } from '@playwright/test';

export type UrlParameters = Record<string, string>;

const SEED_PARAMETERS: UrlParameters = {
  baseQuery: 'New York',
  currentQuery: 'Lisbon',
  now: '2027-03-08T09:42Z',
};

const SLIDING_SHEET_SELECTOR = '[aria-modal] [style*=translateY]:not([style*="translateY(0px)"])';

/** Operates the development entry, for the browser tests, the benchmark and the screenshots. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async open(parameters: UrlParameters = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
  }

  /** Opens Today with a schedule: by default, New York hours in Lisbon on 2027-03-08. */
  async openSchedule(parameters: UrlParameters = {}): Promise<void> {
    await this.open({ ...SEED_PARAMETERS, ...parameters });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name });
  }

  getPlaceRows(kind: 'results' | 'recent'): Locator {
    return this.page.getByTestId(`places-${kind}`).getByRole('button');
  }

  getWeekRow(rowIndex: number): Locator {
    return this.page.getByTestId('week-row').filter({ visible: true }).nth(rowIndex);
  }

  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getButton(name).click();
      // The next click would miss if a sheet slid between its press and its release.
      await this.page.locator(SLIDING_SHEET_SELECTOR).waitFor({ state: 'detached' });
    }
  }

  async openTab(name: string): Promise<void> {
    await this.getTab(name).click();
  }

  async openDay(rowIndex: number): Promise<void> {
    await this.openTab('Week');
    await this.getWeekRow(rowIndex).click();
  }

  async openCurrentPlacePicker(): Promise<void> {
    await this.pressButtons(/^You are in/);
  }

  async typeQuery(query: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(query);
  }

  async chooseFirstResult(query: string): Promise<void> {
    await this.typeQuery(query);
    await this.getPlaceRows('results').first().click();
  }

  /** Opens the time sheet of `fieldTitle` and taps one cell for each group of `cellsByGroup`. */
  async setTime(fieldTitle: string, cellsByGroup: Record<string, string>): Promise<void> {
    await this.pressButtons(new RegExp(`^${fieldTitle}`));
    for (const [groupName, name] of Object.entries(cellsByGroup)) {
      const group = this.page.getByRole('radiogroup', { name: groupName });
      await group.getByRole('radio', { name, exact: true }).click();
    }
    await this.pressButtons('Done');
  }

  /** Completes the three steps of Welcome in 7 taps, without Finish. */
  async completeSetup(baseQuery: string, currentQuery: string): Promise<void> {
    await this.pressButtons(/Work base/);
    await this.chooseFirstResult(baseQuery);
    await this.pressButtons(/Where you are now/);
    await this.chooseFirstResult(currentQuery);
    await this.pressButtons(/Work hours/, /^Mon–Fri/, 'Save');
  }
}
