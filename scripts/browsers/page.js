// What a person does on a page. Each step waits for its control, and finds it by accessible name.
import { By, error, Key, until } from 'selenium-webdriver';

const PATIENCE_MS = 30_000;

/** A control that is being drawn again, or is still covered, is tried once more. */
const PASSING = [
  error.StaleElementReferenceError,
  error.ElementClickInterceptedError,
  error.ElementNotInteractableError,
];

export function pageOf(driver) {
  function use(xpath, action) {
    async function attempt() {
      for (const element of await driver.findElements(By.xpath(xpath))) {
        if (!(await element.isDisplayed())) continue;
        await action?.(element);
        return true;
      }
    }
    const tolerate = (fault) => {
      if (!PASSING.some((kind) => fault instanceof kind)) throw fault;
    };
    return driver.wait(() => attempt().catch(tolerate), PATIENCE_MS, `Waited for ${xpath}`);
  }

  const waitFor = (script) => driver.wait(() => driver.executeScript(script), PATIENCE_MS, script);

  /** By how its name starts. */
  const press = (name, role = 'button') =>
    use(
      `//*[@role="${role}" and not(@aria-disabled="true")]` +
        `[starts-with(@aria-label, "${name}") or .//text()[starts-with(., "${name}")]]`,
      (control) => control.click(),
    );

  return {
    press,
    waitFor,
    see: (text) => use(`//*[text()[contains(., "${text}")]]`),
    fill: (label, text) =>
      use(`//input[@aria-label="${label}"]`, async (field) => {
        await field.sendKeys(Key.chord(Key.CONTROL, 'a'));
        await field.sendKeys(text);
      }),
    /** WebDriver's own reload is a forced one in Firefox, which passes the service worker by. */
    async reload() {
      await driver.executeScript('window.isOld = true; setTimeout(() => location.reload())');
      await waitFor('return !window.isOld');
    },
    async choose(label, choice) {
      await press(`${label}:`);
      await press(choice, 'radio');
    },
    /** WebDriver cannot work the system's file dialog, so that is kept shut. */
    async upload(name, file) {
      await driver.executeScript(
        `addEventListener('click', (event) => {
          if (event.target.type === 'file') Object.assign(event.target, { disabled: true });
        }, true)`,
      );
      await press(name);
      const input = await driver.wait(until.elementLocated(By.css('[type=file]')), PATIENCE_MS);
      await driver.executeScript('arguments[0].disabled = false', input);
      await input.sendKeys(file);
    },
    /** Gives the text of the file that a button offers. WebDriver cannot answer the save dialog. */
    async download(name) {
      await driver.executeScript(
        `HTMLAnchorElement.prototype.click = async function () {
          window.downloaded = await (await fetch(this.href)).text();
        }`,
      );
      await press(name);
      return waitFor('return window.downloaded');
    },
  };
}
