import type { BrowserContext, Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

// expo-audio never puts its elements into the page, so they are noted as they are made.
const noteAudio = `
  window.sounds = [];
  window.Audio = new Proxy(Audio, {
    construct(target, args) {
      sounds.push(new target(...args));
      return sounds.at(-1);
    },
  });`;

/** One tab, used as a person would: by the names of things on the screen in front. */
export class Visitor {
  /** "METHOD /path" of each call to the API. */
  readonly calls: string[] = [];

  private constructor(readonly page: Page) {
    page.on('request', (request) => {
      if (request.resourceType() === 'fetch')
        this.calls.push(`${request.method()} ${new URL(request.url()).pathname}`);
    });
  }

  static async arrive(context: BrowserContext, path: string) {
    const visitor = new Visitor(await context.newPage());
    await visitor.page.addInitScript(noteAudio);
    await visitor.page.goto(path);
    return visitor;
  }

  find(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  get cards(): Locator {
    return this.page.getByRole('link').and(this.page.getByTestId('card'));
  }

  press = (name: string) => this.find('button', name).click();
  follow = (name: string | RegExp) => this.find('link', name).click();
  choose = (role: Role, name: string) => this.find(role, name).click();
  fill = (name: string, text: string) => this.find('textbox', name).fill(text);
  sees = (text: string | RegExp) => this.text(text).first().waitFor();
  open = (title: string) => this.cards.filter({ has: this.text(title) }).click();
  count = (call: string) => this.calls.filter((made) => made === call).length;

  /** The titles in the list on screen, from top to bottom. */
  titles(): Promise<string[]> {
    return this.cards.locator('[lang]').allTextContents();
  }

  /** The latest audio element, if there is one. */
  sound(): Promise<{ src: string; currentTime: number; paused: boolean } | null> {
    return this.page.evaluate(
      `sounds.map(({ src, currentTime, paused }) => ({ src, currentTime, paused })).at(-1) ?? null`,
    );
  }

  async signIn(email: string, password: string, action = 'Sign in') {
    await this.fill('Email', email);
    await this.fill('Password', password);
    await this.press(action);
  }
}
