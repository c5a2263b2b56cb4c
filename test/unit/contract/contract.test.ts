/**
 * Compares the sources of both sides. It matches the engine's fields by name alone;
 * `test/integration/engine-contract.test.ts` checks them for each message of a running engine.
 */
import { readSources, type Sources } from '../../support/contract/sources';
import { findAll, joinSources, listKotlinDeclarations, MODULE_PATH } from './kotlin-declarations';
import { listTypeScriptDeclarations } from './typescript-declarations';

const sources = readSources();

function findMismatches(comparedSources: Sources) {
  const typeScript = new Set(listTypeScriptDeclarations(comparedSources));
  const kotlin = new Set(listKotlinDeclarations(comparedSources));
  return [
    ...[...typeScript].filter((item) => !kotlin.has(item)).map((item) => `TypeScript: ${item}`),
    ...[...kotlin].filter((item) => !typeScript.has(item)).map((item) => `Kotlin: ${item}`),
  ];
}

test('no method, command, event or field exists on one side only', () => {
  expect(findMismatches(sources)).toEqual([]);
});

// prettier-ignore
test.each([
  ['TypeScript: command pause', 'contract/engine-commands.ts', '  disconnect(', '  pause(parameters: {}): null; disconnect('],
  ['Kotlin: command pause', 'engine/Engine.kt', '"disconnect" ->', '"pause" -> null\n "disconnect" ->'],
  ['TypeScript: engine input force', 'contract/engine-commands.ts', 'delayMs: number;', 'delayMs: number; force: boolean;'],
  ['Kotlin: engine input location', 'engine/Engine.kt', 'getString("directory")', 'getString("location")'],
  ['TypeScript: engine output lossPct', 'contract/engine-events.ts', 'uploadKbps: number;', 'uploadKbps: number; lossPct: number;'],
  ['Kotlin: engine output hasVideo', 'engine/StatusReporter.kt', '"videoActive" to', '"hasVideo" to'],
  ['TypeScript: emitted event paused', 'contract/device.ts', 'foregrounded:', 'paused: {}; foregrounded:'],
  ['TypeScript: registered event metrics', MODULE_PATH, '"metrics",', ''],
  ['Kotlin: emitted event tick', 'engine/StatusReporter.kt', 'emitEvent("metrics"', 'emitEvent("tick"'],
  ['TypeScript: AsyncFunction vibrate()', 'contract/device.ts', 'stopCapture()', 'vibrate(): Promise<void>; stopCapture()'],
  ['Kotlin: AsyncFunction readClock()', MODULE_PATH, ' Function("readClock")', ' AsyncFunction("readClock")'],
  ['Kotlin: AsyncFunction setScreenPinned(Int)', MODULE_PATH, 'pinned: Boolean', 'pinned: Int'],
  ['TypeScript: field OverlayBox.width', 'contract/capture.ts', 'padding: number;', 'padding: number; width: number;'],
  ['Kotlin: field Volume.free', 'engine/device/Volume.kt', '"freeBytes" to', '"free" to'],
  ['Kotlin: field networkChanged.type', 'engine/device/DeviceEvents.kt', '"networkType" to', '"type" to'],
])('a mutation is reported as only in %s', (expectedMismatch, filePath, original, replacement) => {
  const mutatedSources = { ...sources, [filePath]: sources[filePath].replace(original, replacement) };
  expect(findMismatches(mutatedSources)).toContain(expectedMismatch);
});

test('the engine declares every name that the uncompiled shell imports from it', () => {
  const imports = findAll(joinSources(sources, /^android\//), /^import webcast\.(engine\..+)$/gm);
  const unresolvedImports = imports.filter((qualifiedName) => {
    const segments = qualifiedName.split('.');
    const name = segments.pop();
    const packageText = joinSources(sources, new RegExp(`^${segments.join('/')}/\\w+\\.kt$`));
    return !new RegExp(`^(?!private)(\\w+ )*(class|interface|object|fun) ${name}\\b`, 'm').test(
      packageText,
    );
  });

  expect(imports).toContain('engine.Engine');
  expect(unresolvedImports).toEqual([]);
});
