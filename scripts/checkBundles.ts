import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PLATFORMS = ["ios", "android"] as const;
const LIMIT_MB = 6;

type Platform = (typeof PLATFORMS)[number];
type Metadata = { fileMetadata: Record<Platform, { bundle: string }> };

// The Hermes compiler has no build for Arm Linux.
const bytecode = !(process.platform === "linux" && process.arch === "arm64");

const readJson = <T>(file: string) => JSON.parse(readFileSync(file, "utf8")) as T;

function exportBundles(folder: string) {
  const options = [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--source-maps", "--output-dir", folder],
    ...(bytecode ? [] : ["--no-bytecode"]),
  ];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...options], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
}

function faultsOf(folder: string, platform: Platform): string[] {
  const { fileMetadata } = readJson<Metadata>(path.join(folder, "metadata.json"));
  const bundle = path.join(folder, fileMetadata[platform].bundle);
  const megabytes = statSync(bundle).size / 1e6;
  // Paths in the map start at the project's root, as in "/src/Root.tsx".
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const kind = bytecode ? "Hermes bytecode" : "JavaScript";
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of ${kind}, from ${sources.length} files`);

  const faults = sources
    .filter((file) => /^\/(dev|test)\//.test(file))
    .map((file) => `holds ${file}`);
  // Also proves that paths still have the form that the line above looks for.
  if (!sources.includes("/src/services/device/index.ts")) faults.push("lacks the device adapters");
  if (megabytes > LIMIT_MB) faults.push(`is over ${LIMIT_MB} MB`);
  return faults.map((fault) => `The ${platform} bundle ${fault}`);
}

const folder = mkdtempSync(path.join(tmpdir(), "amblet-bundles-"));
try {
  exportBundles(folder);
  for (const fault of PLATFORMS.flatMap((platform) => faultsOf(folder, platform))) {
    console.error(fault);
    process.exitCode = 1;
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
