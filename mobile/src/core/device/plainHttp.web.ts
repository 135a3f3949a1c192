// A page on plain HTTP, such as an invite opened from a laptop on the same network, has
// `getRandomValues` but no `randomUUID`, which every write needs.
function randomUUID() {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    ((digits[at] ?? 0) % 16).toString(16),
  );
}

if (!isSecureContext) Object.assign(crypto, { randomUUID });

export {};
