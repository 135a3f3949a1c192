import { PHONE } from './browser';

const stored = (name, state) => ({ name, value: JSON.stringify({ state, version: 0 }) });

/**
 * Opens the web build in a browser context of its own, as `person` or (with null) signed out.
 * `faults` collects uncaught errors, crashed screens and any request that leaves our server.
 */
export async function openDevice({ browser, community, faults }, person, options = {}) {
  const { path = '/', reading, ...contextOptions } = options;
  const localStorage = [
    person &&
      stored('session', { token: person.token, sessionId: person.sessionId, memberId: person.id }),
    reading && stored('reading', reading),
  ].filter(Boolean);

  const context = await browser.newContext({
    viewport: PHONE,
    baseURL: community.origin,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: community.origin, localStorage }] },
    ...contextOptions,
  });
  context.on('weberror', fault => faults.push(fault.error().stack));
  context.on('console', line => {
    if (/Content Security Policy|Minified React error|^TypeError/.test(line.text()))
      faults.push(line.text());
  });
  context.on('request', request => {
    const url = request.url();
    if (/^https?:/.test(url) && !url.startsWith(`${community.origin}/`))
      faults.push(`Left our server: ${url}`);
  });
  // On the web a haptic tap is a vibration.
  await context.addInitScript(() => {
    globalThis.hapticTaps = 0;
    navigator.vibrate = () => Boolean(++globalThis.hapticTaps);
  });

  const page = await context.newPage();
  await page.goto(path);
  return page;
}
