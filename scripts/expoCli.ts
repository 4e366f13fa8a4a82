import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const PROJECT_ROOT = path.dirname(__dirname);

/** Runs the Expo CLI without network access. Throws if it exits with an error. */
export function runExpo(args: string[], cwd = PROJECT_ROOT): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd,
    stdio: "inherit",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** Returns a new directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "salpim-"));
  process.on("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
