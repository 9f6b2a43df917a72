// Each browser starts with a new profile in `folder`, and reaches no host but this machine.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder } from 'selenium-webdriver';
import firefox from 'selenium-webdriver/firefox.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { DriverService } from 'selenium-webdriver/remote/index.js';

import { installBrowsers } from './install.js';
import { onPath } from '../support/browser.js';

const geckodriver = installBrowsers();

const NO_BACKGROUND_NETWORK = {
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.proxy.type': 0,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
  'dom.push.connection.enabled': false,
  'media.gmp-manager.updateEnabled': false,
};

const homeIn = (folder) => ({ PATH: process.env.PATH, HOME: folder, LANG: 'en_US.UTF-8' });

async function launchFirefox(folder, atEnd) {
  const options = new firefox.Options().setBinary(onPath('firefox-esr')).addArguments('-headless');
  for (const preference of Object.entries(NO_BACKGROUND_NETWORK))
    options.setPreference(...preference);
  const service = new firefox.ServiceBuilder(geckodriver)
    .setEnvironment({ ...homeIn(folder), MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' })
    .build();
  const driver = firefox.Driver.createSession(options, service);
  atEnd(() => driver.quit());
  return driver;
}

/** WebKitGTK's small browser has no background services, and no mode without a display. */
async function launchWebKit(folder, atEnd) {
  const screen = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '1400x1000x24'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  atEnd(() => screen.kill());
  const [display] = await once(screen.stdout, 'data');

  const port = await findFreePort('127.0.0.1');
  const service = new DriverService(onPath('WebKitWebDriver'), {
    port,
    loopback: true,
    args: [`--port=${port}`],
    env: {
      ...homeIn(folder),
      DISPLAY: `:${Number(display)}`,
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    },
  });
  atEnd(() => service.kill());
  const driver = await new Builder()
    .usingServer(await service.start())
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  atEnd(() => driver.quit());
  return driver;
}

/** Each gives a WebDriver, and hands `atEnd` what stops the programs that it started. */
export const BROWSERS = { Firefox: launchFirefox, WebKit: launchWebKit };
