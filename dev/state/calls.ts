/** How often the app has made each costly call since the page loaded. */
export const calls = {
  listPage: 0,
  readFacts: 0,
  download: 0,
  snapshot: 0,
  captureView: 0,
  lookups: 0,
};
