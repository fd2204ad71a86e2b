import { createSignal } from "@/utils/signal";

function fakePhotoLibrary() {
  const assets = new Map();
  const library = {
    assets,
    downloads: [],
    add: (facts) => assets.set(facts.assetId, { ...facts }),
    async readFacts({ assetId }) {
      if (!assets.has(assetId)) throw new Error("unreadable");
      return assets.get(assetId);
    },
    listPage: async ({ offset, limit, to = Infinity }) =>
      [...assets.values()]
        .filter(({ libraryTime }) => libraryTime <= to)
        .sort((a, b) => b.libraryTime - a.libraryTime)
        .slice(offset, offset + limit),
    find: async (assetId) => assets.get(assetId) ?? null,
    isInCloud: async (assetId) => assets.get(assetId)?.inCloud === true,
    async download(assetId) {
      library.downloads.push(assetId);
      assets.get(assetId).inCloud = false;
    },
    uriOf: (assetId) => `${assetId}?${assets.get(assetId)?.width}x${assets.get(assetId)?.height}`,
  };
  return library;
}

/** Set `answer` to return a name, return null, or throw. */
function fakePlaceNamer() {
  const namer = {
    spacingMs: 0,
    asked: [],
    answer: (lat) => `Place ${lat}`,
    async lookup(lat, lon) {
      namer.asked.push(lat);
      return namer.answer(lat, lon);
    },
    lookupCity: async (lat, lon) => (await namer.answer(lat, lon)) && "Tokyo",
  };
  return namer;
}

function fakeBilling() {
  const purchased = createSignal();
  const billing = {
    owned: false,
    outcome: "purchased",
    approve() {
      billing.owned = true;
      purchased.emit();
    },
    getProduct: async () => ({ id: "amblet_pro", displayPrice: "$4.99" }),
    async buy() {
      if (billing.outcome === "refused") throw new Error("refused");
      billing.owned ||= billing.outcome === "purchased";
      return billing.outcome;
    },
    restore: async () => (billing.owned ? "restored" : "none"),
    currentEntitlement: async () => billing.owned,
    onPurchased: purchased.subscribe,
  };
  return billing;
}

/** Like the real task's registration, `isOn` outlives the app. */
function fakeLocation() {
  const location = {
    access: "granted",
    isOn: false,
    failsToStart: false,
    request: null,
    currentAccess: async () => location.access,
    requestAccess: async () => location.access,
    async start(request) {
      location.isOn = !location.failsToStart;
      if (location.failsToStart) throw new Error("service error");
      location.request = request;
    },
    async stop() {
      location.isOn = false;
    },
    deliver: async (...fixes) => location.isOn && location.request?.onFixes(fixes),
  };
  return location;
}

function fakeFiles() {
  const stored = new Map();
  return {
    stored,
    keep: async (uri, name) => void stored.set(name, uri),
    uriOf: async (name) => (stored.has(name) ? `stored/${name}` : null),
    list: async () => [...stored.keys()],
    remove: async (name) => void stored.delete(name),
    discard: async () => undefined,
    clearTemporary: async () => undefined,
  };
}

/** Everything on a phone but its database. */
export function fakePhone() {
  const foreground = createSignal();
  const phone = {
    online: true,
    now: Date.parse("2026-05-01T10:00:00+09:00"),
    returnToApp: foreground.emit,
    photoLibrary: fakePhotoLibrary(),
    placeNamer: fakePlaceNamer(),
    billing: fakeBilling(),
    location: fakeLocation(),
    files: fakeFiles(),
    maps: { snapshot: async () => "temporary/map" },
    capture: { pixelRatio: 1, sourceFor: async (uri) => uri, captureView: async (view) => view },
    connectivity: { isOnline: () => phone.online },
    system: {
      locales: () => [{ languageCode: "en" }],
      onForeground: foreground.subscribe,
      whenInFront: async () => undefined,
    },
    clock: { now: () => phone.now, offsetMinAt: () => 540 },
  };
  return phone;
}
