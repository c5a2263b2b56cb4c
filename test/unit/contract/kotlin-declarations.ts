import type { Sources } from '../../support/contract/sources';

export const MODULE_PATH = 'android/src/main/java/webcast/shell/WebcastModule.kt';

const PARAMETER_READ = /\bget(?:Strings?|Boolean|Int|Long|Object)(?:OrNull)?\("(\w+)"\)/g;
const MAP_ENTRY = /"(\w+)" to\s/g;

/** Describes what Kotlin declares, in the notation of `listTypeScriptDeclarations`. */
export function listKotlinDeclarations(sources: Sources): string[] {
  const moduleText = sources[MODULE_PATH];
  const engineText = joinSources(sources, /^engine\/(?!device\/)/);
  // The maps of the rtmp and flv packages are AMF0 objects for the server.
  const engineOutputText = joinSources(sources, /^engine\/(?!(device|rtmp|flv)\/)/);
  const deviceText = joinSources(sources, /^engine\/device\//);
  const [eventList] = findAll(moduleText, /\bEvents\(([^)]*)\)/g);

  return [
    ...listMethods(moduleText),
    ...findAll(sources['engine/Engine.kt'], /^\s+"(\w+)" ->/gm).map((name) => `command ${name}`),
    ...findAll(eventList, /"(\w+)"/g).map((name) => `registered event ${name}`),
    ...findAll(engineText + deviceText, /emitEvent\(\s*"(\w+)"/g).map(
      (name) => `emitted event ${name}`,
    ),
    ...findAll(engineText, PARAMETER_READ).map((name) => `engine input ${name}`),
    ...findAll(engineOutputText, MAP_ENTRY).map((name) => `engine output ${name}`),
    ...listDeviceFields(deviceText),
  ];
}

export function joinSources(sources: Sources, pathPattern: RegExp) {
  return Object.entries(sources)
    .flatMap(([filePath, text]) => (pathPattern.test(filePath) ? [text] : []))
    .join('\n');
}

export function findAll(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function listMethods(moduleText: string) {
  const definitions = moduleText.matchAll(/\b(\w*Function)\("(\w+)"\) \{(?:([\w\s:,]+)->)?/g);
  return [...definitions].map(([, kind, name, parameters = '']) => {
    const argumentTypes = findAll(parameters, /: (\w+)/g).filter((type) => type !== 'Promise');
    return `${kind} ${name}(${argumentTypes.join(', ')})`;
  });
}

/** Each class in `engine/device` that reads or writes a map has its TypeScript interface's name. */
function listDeviceFields(deviceText: string) {
  const classes = deviceText.split(/^(?=(?:\w+ )*class )/m);
  const { DeviceEvents, RealTimeClock, ...textByOwner } = Object.fromEntries(
    classes.map((text) => [/class (\w+)/.exec(text)?.[1], text]),
  );
  textByOwner.ClockReading = RealTimeClock;
  for (const [, name, payload] of DeviceEvents.matchAll(/emitEvent\("(\w+)", (.*)/g)) {
    textByOwner[name] = payload.replace('status.toMap()', () => textByOwner.CaptureStatus);
  }
  return Object.entries<string>(textByOwner).flatMap(([ownerName, text]) =>
    [...findAll(text, PARAMETER_READ), ...findAll(text, MAP_ENTRY)].map(
      (name) => `field ${ownerName}.${name}`,
    ),
  );
}
