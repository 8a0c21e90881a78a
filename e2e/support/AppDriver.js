const {randomUUID} = require('node:crypto');
const {expect} = require('@playwright/test');

const DEVICE_STORAGE_KEY = 'longtail-device';
const FIRST_LOAD_TIMEOUT_MS = 60000;

/** Returns the offset that makes it `time`, either `HH:mm` today or `YYYY-MM-DDTHH:mm`, in Bangkok. */
function calculateClockOffsetMs(time) {
  const today = new Date().toLocaleDateString('en-CA', {
    timeZone: 'Asia/Bangkok',
  });
  const dateTime = time.includes('T') ? time : `${today}T${time}`;
  return Date.parse(`${dateTime}:00+07:00`) - Date.now();
}

/** Runs in the page. Redux Toolkit hands its store to the Redux DevTools hook, which this imitates. */
function exposeStore() {
  window.__REDUX_DEVTOOLS_EXTENSION_COMPOSE__ =
    () =>
    (...enhancers) =>
    createStore =>
    (...storeArguments) => {
      window.store = enhancers.reduceRight(
        (create, enhance) => enhance(create),
        createStore,
      )(...storeArguments);
      return window.store;
    };
}

/** Runs in the page. With `decode`, react-native-web decodes even the images that are out of view. */
function disableEagerImageDecoding() {
  delete window.HTMLImageElement.prototype.decode;
}

/** Operates the app as a user does. Its locators ignore the screens under the current one. */
class AppDriver {
  constructor(page) {
    this.page = page;
    this.email = `emma.${randomUUID().slice(0, 8)}@example.com`;
  }

  /** Launches the app. `deviceState` overrides INITIAL_DEVICE_STATE of dev/fakes/device.js. */
  async launch({time = '10:00', ...deviceState} = {}) {
    const state = JSON.stringify({
      clockOffsetMs: calculateClockOffsetMs(time),
      ...deviceState,
    });
    await this.page.addInitScript(
      ([key, initialState]) => {
        if (window === window.top && !localStorage.getItem(key)) {
          localStorage.setItem(key, initialState);
        }
      },
      [DEVICE_STORAGE_KEY, state],
    );
    await this.page.addInitScript(exposeStore);
    await this.page.addInitScript(disableEagerImageDecoding);
    await this.page.goto('/?frame');
    await this.page
      .getByRole('tablist')
      .waitFor({timeout: FIRST_LOAD_TIMEOUT_MS});
  }

  /** Launches the app and waits until the catalog is on screen. */
  async launchLoaded(options) {
    await this.launch(options);
    await this.getButton(/^(Beaches|ชายหาด)$/).waitFor();
  }

  async restart() {
    await this.page.reload();
    await this.page.getByRole('tablist').waitFor();
  }

  updateDevice(changes) {
    return this.page.evaluate(state => window.device.update(state), changes);
  }

  /** Switches the interface's language, leaving the current screen and the translator as they are. */
  setLanguage(language) {
    return this.page.evaluate(payload => {
      const {dispatch, getState} = window.store;
      const {settings, speechSettings} = getState();
      if (settings.language !== payload) {
        dispatch({type: 'settings/setLanguage', payload});
        dispatch({
          type: 'speechSettings/setForeignLanguage',
          payload: speechSettings.foreignLanguage,
        });
      }
    }, language);
  }

  setTime(time) {
    return this.updateDevice({clockOffsetMs: calculateClockOffsetMs(time)});
  }

  getLastHandoff() {
    return this.page.evaluate(() => window.device.getState().lastHandoff);
  }

  async fetchCatalog() {
    return (
      await this.page.request.get('/api/v1/regions/phuket/catalog')
    ).json();
  }

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Returns the first card whose text starts with `title`. */
  getCard(title) {
    const escapedTitle = title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page
      .getByRole('button', {name: new RegExp(`^${escapedTitle}`)})
      .first();
  }

  getHeading(name) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  press(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', {name, exact: true}).click();
  }

  async openFromMore(title) {
    await this.openTab('More');
    await this.getCard(title).click();
  }

  async search(query) {
    await this.press(/^(Search beaches|ค้นหาชายหาด)/);
    await this.page.getByRole('searchbox').fill(query);
  }

  /** Opens a place's detail from Explore. */
  async openPlace(name) {
    await this.search(name);
    await this.getCard(name).click();
    await this.getHeading(name).waitFor();
  }

  async readSignInCode() {
    const findMessage = async () => {
      const messages = await (await this.page.request.get('/mailbox')).json();
      return messages.find(message => message.to === this.email);
    };
    await expect.poll(findMessage).toBeDefined();
    return (await findMessage()).subject.match(/\d{6}/)[0];
  }

  async requestSignInCode() {
    await this.page.getByLabel('Email', {exact: true}).fill(this.email);
    await this.press('Email me a code');
    await this.getHeading('Check your email').waitFor();
  }

  /** Fills in the open sign-in sheet with the code that the SMTP sink received. */
  async completeSignIn() {
    await this.requestSignInCode();
    await this.page
      .getByLabel('6-digit code')
      .fill(await this.readSignInCode());
    await this.page.getByRole('dialog').waitFor({state: 'detached'});
  }

  /** Signs in from the More tab and returns to Explore. */
  async signIn() {
    await this.openTab('More');
    await this.press('Sign in');
    await this.completeSignIn();
    await this.openTab('Explore');
  }

  /** Resolves once the phone's persisted state contains `text`, so that a restart finds it. */
  async waitUntilPersisted(text) {
    const readState = () =>
      this.page.evaluate(() =>
        window.adapters.keyValueStorage.getItem('persist:state'),
      );
    await expect.poll(readState).toContain(text);
  }
}

module.exports = {AppDriver};
