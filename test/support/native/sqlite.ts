jest.doMock("expo-sqlite", () => ({
  openDatabaseAsync: async () => require("../sqlite").sqliteConnection(),
}));
