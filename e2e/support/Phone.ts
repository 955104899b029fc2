import { expect, type Page } from '@playwright/test';
import { receiveCode } from './ApiUser';
import { NetworkFaults } from './NetworkFaults';

/** The app in one browser context, operated as a user would. */
export class Phone {
  readonly faults: NetworkFaults;

  constructor(readonly page: Page) {
    this.faults = new NetworkFaults(page);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** The label of the row ends with its unread status, if it has one. */
  getChannelRow(name = 'general') {
    return this.getButton(new RegExp(`^${name}, text channel`));
  }

  getServerIcon(name: string) {
    return this.page.getByRole('radio', { name });
  }

  /**
   * Finds visible text. The screens below the top of the stack stay mounted but hidden, and a static
   * conversation repeats the text of the list that it covers for a frame.
   */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([data-testid=static-conversation] *)'));
  }

  getField(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  async requestCode(email: string) {
    await this.getField('Email address').fill(email);
    return receiveCode(email, () => this.getButton('Continue with email').click());
  }

  async signUp(username: string) {
    const code = await this.requestCode(`${username}@example.com`);
    await this.getField('Six-digit code').fill(code);
    await this.getField('Username').fill(username);
    await this.getButton('Let’s go').click();
  }

  async createServer(name: string) {
    await this.getButton(/Create server/).click();
    await this.getField('Server name').fill(name);
    await this.getButton('Create').click();
  }

  async openChannel(name = 'general') {
    await this.getChannelRow(name).click();
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(this.page.getByTestId('static-conversation')).toBeHidden();
    await expect(this.page.getByRole('progressbar')).toBeHidden();
  }

  async sendMessage(content: string) {
    await this.getField(/^Message #/).fill(content);
    await this.getButton('Send').click();
  }

  async openMessageActions(content: string) {
    await this.getText(content).click({ delay: 600 });
    await expect(this.getButton('Copy text')).toBeInViewport();
  }

  /** Returns the text of the messages on screen, top first. Recycled rows are out of DOM order. */
  listVisibleMessages() {
    return this.page.getByTestId('message-content').evaluateAll(elements =>
      elements
        .map(element => ({
          text: element.firstChild?.textContent,
          box: element.getBoundingClientRect(),
        }))
        .filter(({ box }) => box.bottom > 0 && box.top < window.innerHeight)
        .sort((a, b) => a.box.top - b.box.top)
        .map(({ text }) => text),
    );
  }

  /** Scrolls from the newest message to the start of the channel and returns every message seen. */
  async readWholeHistory() {
    let contents = await this.listVisibleMessages();
    const channelStart = this.getText('This is where the channel begins.');
    await this.page.mouse.move(195, 400);
    await expect(async () => {
      await this.page.mouse.wheel(0, -300);
      await expect(channelStart)
        .toBeInViewport({ timeout: 200 })
        .finally(async () => {
          contents = [...new Set([...(await this.listVisibleMessages()), ...contents])];
        });
    }).toPass({ intervals: [0], timeout: 40_000 });
    return contents;
  }
}
