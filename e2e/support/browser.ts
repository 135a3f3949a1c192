import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The Chromium on PATH. Without one, Playwright uses its own. */
export const CHROMIUM =
  NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined;

export const LAUNCH = { executablePath: CHROMIUM, args: ['--disable-gpu', '--disable-quic'] };

export const PHONE = { width: 390, height: 844 };
