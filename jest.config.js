const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const [packages, ...others] = transformIgnorePatterns;

const project = (displayName, platform, folders) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.{ts,tsx}`),
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  // These three ship as ES modules only.
  transformIgnorePatterns: [
    packages.replace("(?!(", "(?!(p-limit|p-timeout|yocto-queue|"),
    ...others,
  ],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project("unit", "ios", ["unit"]),
    project("ios", "ios", ["adapters", "phone"]),
    project("android", "android", ["adapters", "phone"]),
  ],
};
