/** The web build's service worker. It keeps the shell, and never touches the API or the admin. */
module.exports = {
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  swDest: 'dist/sw.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,

  // A page comes from the server whenever it answers, so the next launch gets a new release.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request, sameOrigin, url }) =>
        sameOrigin &&
        request.mode === 'navigate' &&
        !/^\/(api|socket\.io|health|admin)(\/|$)/.test(url.pathname),
      handler: 'NetworkOnly',
      options: {
        plugins: [
          {
            // A stalled network and a proxy's error page count as offline too.
            requestWillFetch: ({ request }) =>
              new Request(request, { signal: AbortSignal.timeout(4000) }),
            fetchDidSucceed: ({ response }) =>
              response.status < 500 ? response : Promise.reject(new Error('The server is down.')),
          },
        ],
        precacheFallback: { fallbackURL: '/index.html' },
      },
    },
  ],
};
