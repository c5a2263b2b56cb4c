import { listFieldNames, type Shape } from '../../support/contract/shape';
import type { Sources } from '../../support/contract/sources';
import {
  type MethodShape,
  readTypeScriptContract,
} from '../../support/contract/typescript-contract';

const DEVICE_FILE_NAMES = ['device.ts', 'capture.ts'];

const KOTLIN_ARGUMENT_TYPES: Partial<Record<Shape['kind'], string>> = {
  string: 'String',
  literal: 'String',
  number: 'Double',
  boolean: 'Boolean',
  object: 'ReadableMap',
};

/** Describes what TypeScript declares, in the notation of `listKotlinDeclarations`. */
export function listTypeScriptDeclarations(sources: Sources): string[] {
  const { Engine, EngineCommands, EngineEvents, Device, DeviceEvents, PhonePermissions, ...types } =
    readTypeScriptContract(sources);
  const commands = Object.values(EngineCommands.members) as MethodShape[];
  const methods = { ...Engine.members, ...Device.members, ...PhonePermissions.members };
  const eventNames = Object.keys({ ...EngineEvents.members, ...DeviceEvents.members });
  const engineOutputs = [
    ...commands.map(({ result }) => result),
    ...Object.values(EngineEvents.members),
  ];
  const deviceTypes = Object.entries(types).filter(
    ([name, { fileName }]) => DEVICE_FILE_NAMES.includes(fileName) || name === 'ClockReading',
  );

  return [
    ...Object.entries(methods).map(([name, method]) => formatMethod(name, method as MethodShape)),
    ...Object.keys(EngineCommands.members).map((name) => `command ${name}`),
    ...eventNames.flatMap((name) => [`registered event ${name}`, `emitted event ${name}`]),
    ...commands
      .flatMap(({ parameters }) => parameters.flatMap(listFieldNames))
      .map((name) => `engine input ${name}`),
    ...engineOutputs.flatMap(listFieldNames).map((name) => `engine output ${name}`),
    ...deviceTypes.flatMap(([name, { members }]) => formatFields(name, members)),
    ...Object.entries(DeviceEvents.members).flatMap(([name, shape]) =>
      formatFields(name, shape.kind === 'object' ? shape.fields : {}),
    ),
  ];
}

function formatMethod(name: string, { parameters, isAsync }: MethodShape) {
  const argumentTypes = parameters.map(
    (shape) => KOTLIN_ARGUMENT_TYPES[(shape.kind === 'union' ? shape.variants[0] : shape).kind],
  );
  return `${isAsync ? 'AsyncFunction' : 'Function'} ${name}(${argumentTypes.join(', ')})`;
}

function formatFields(ownerName: string, fields: object) {
  return Object.keys(fields).map((name) => `field ${ownerName}.${name}`);
}
