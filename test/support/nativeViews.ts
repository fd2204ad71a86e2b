import "react-native-gesture-handler/jestSetup";

// The view libraries' native halves, replaced by the mocks that they ship.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// What Metro itself provides: its link to the dev server, and require.context.
jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("@/components/shell/Routes", () => {
  const { requireContext } = require("expo-router/build/testing-library/context-stubs");
  const context = requireContext(require("node:path").resolve("src/app"));
  return {
    Routes: () =>
      require("react").createElement(require("expo-router").ExpoRoot, { context, location: "/" }),
  };
});
