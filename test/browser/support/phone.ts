import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { plusDays } from '@/domain/days';
import { purchased } from '../../../dev/sandboxStore';

export const COUPLE = { startDate: '2020-02-14', names: ['Alex', 'Sam'] };
export const PROFILE = { displayName: 'Alex', currency: 'EUR' };

/** By the calendar of a phone in the default zone, UTC. */
export const daysFromToday = (count) => plusDays(new Date().toISOString().slice(0, 10), count);

/** The app in a browser context of its own, worked the way that a person would. */
export class Phone {
  complaints = [];

  /**
   * `seed` is a journal to start from (dev/sample/seed.ts), and comes with a purchase unless `paid`
   * is false. `now` sets the clock, which runs on. `controls` are those of dev/browser/controls.ts.
   * Anything else goes to the browser context: `timezoneId`, `locale`, `colorScheme`, `viewport`.
   */
  static async open(browser, appUrl, options = {}) {
    const { seed, paid = !!seed, cloud, now, path = '/', controls, ...contextOptions } = options;
    const initial = {
      seed,
      apiUrl: cloud?.api.url ?? `${appUrl}/no-api`,
      ...(paid && { purchase: purchased('lifetime') }),
      ...controls,
    };
    const localStorage = [{ name: 'fondays/A/controls', value: JSON.stringify(initial) }];
    const context = await browser.newContext({
      baseURL: appUrl,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'UTC',
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
      ...contextOptions,
    });
    if (now) await context.clock.install({ time: now });
    const phone = new Phone(await context.newPage());
    await phone.launch(path);
    return phone;
  }

  constructor(page) {
    this.page = page;
    page.on('pageerror', (error) => this.complaints.push(error.stack));
    page.on('console', (message) => {
      // The browser itself logs each refused or failed request.
      const isComplaint =
        ['error', 'warning'].includes(message.type()) &&
        !message.text().startsWith('Failed to load resource');
      if (isComplaint) this.complaints.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1')
        this.complaints.push(`Asked for ${request.url()}`);
    });
  }

  /** Ends the app and starts it again, as if from a link to `path`. */
  async launch(path = '/') {
    await this.page.goto(path);
    await this.page.getByRole('main').first().waitFor({ timeout: 60_000 });
  }

  /** A button, tab, radio or switch whose name is `name`, or starts with it and goes on with a detail. */
  control(name) {
    const escaped =
      typeof name === 'string' &&
      name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replaceAll("'", '\\x27');
    const pattern = escaped ? new RegExp(`^${escaped}($|[ ,])`) : name;
    return ['tab', 'radio', 'switch', 'checkbox'].reduce(
      (found, role) => found.or(this.page.getByRole(role, { name: pattern })),
      this.page.getByRole('button', { name: pattern }),
    );
  }

  async tap(...names) {
    for (const name of names) await this.control(name).click();
  }

  field(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Visible text that contains `text`. */
  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async seesNo(...texts) {
    for (const text of texts) await expect(this.text(text)).toHaveCount(0);
  }

  /** Taps `name` and answers the picker that opens. */
  async pick(name, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
    await chooser.setFiles(files);
  }

  /** The pixel sizes of the photos that are on screen and decoded. */
  photosShown() {
    return this.page
      .locator('img')
      .filter({ visible: true })
      .evaluateAll((images) =>
        images
          .filter((image) => image.naturalWidth > 0)
          .map((image) => [image.naturalWidth, image.naturalHeight]),
      );
  }

  /** Changes the phone around the app: `offline`, `presence`, `denied`, `store`, `purchase` and so on. */
  set(controls) {
    return this.page.evaluate((change) => window.phone.controls.setState(change), controls);
  }

  /** What a stand-in has recorded: `activity`, `calendar` and so on. */
  recorded(topic) {
    return this.page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key) ?? '{}'),
      `fondays/A/${topic}`,
    );
  }

  /** The text that the app keeps under a storage key. */
  stored(key) {
    return this.page.evaluate(
      async (key) => (await window.phone.services.storage.read([key]))[0] ?? '',
      key,
    );
  }

  /** The files on the phone's disk, by name. */
  async files() {
    const files = await this.page.evaluate(async () => {
      const { files } = window.phone.services;
      const reads = (await files.names()).map(async (name) => [name, await files.read(name)]);
      // The app may delete a file between the listing and the read.
      const results = await Promise.allSettled(reads);
      return results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
    });
    return new Map(files.map(([name, bytes]) => [name, Buffer.from(bytes)]));
  }

  async isAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }
}
