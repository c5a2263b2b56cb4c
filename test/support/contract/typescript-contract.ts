import path from 'node:path';
import ts from 'typescript';

import type { Shape } from './shape';
import { MODULE_DIRECTORY, type Sources } from './sources';

export type MethodShape = Extract<Shape, { kind: 'method' }>;

interface ContractInterface {
  fileName: string;
  members: Record<string, Shape>;
}

const COMPILER_OPTIONS: ts.CompilerOptions = {
  strict: true,
  lib: ['lib.es5.d.ts'],
  types: [],
  module: ts.ModuleKind.Preserve,
};

/** Reads the interfaces of `contract/` with the TypeScript compiler, and returns them by name. */
export function readTypeScriptContract(sources: Sources): Record<string, ContractInterface> {
  const textByPath = new Map(
    Object.entries(sources)
      .filter(([name]) => name.startsWith('contract/'))
      .map(([name, text]) => [path.resolve(MODULE_DIRECTORY, name), text]),
  );
  const host = ts.createCompilerHost(COMPILER_OPTIONS);
  host.readFile = (name) => textByPath.get(path.resolve(name)) ?? ts.sys.readFile(name);
  const program = ts.createProgram([...textByPath.keys()], COMPILER_OPTIONS, host);
  const checker = program.getTypeChecker();

  const interfaces: Record<string, ContractInterface> = {};
  for (const filePath of textByPath.keys()) {
    const { statements } = program.getSourceFile(filePath)!;
    for (const declaration of statements.filter(ts.isInterfaceDeclaration)) {
      // Expo implements this one, so it and the members inherited from it are left out.
      if (declaration.name.text === 'EventSource') continue;
      const members = declaration.members.map((member) => [
        member.name!.getText(),
        convertType(checker, checker.getTypeAtLocation(member)),
      ]);
      interfaces[declaration.name.text] = {
        fileName: path.basename(filePath),
        members: Object.fromEntries(members),
      };
    }
  }
  return interfaces;
}

function convertType(checker: ts.TypeChecker, declaredType: ts.Type): Shape {
  const type = checker.getBaseConstraintOfType(declaredType) ?? declaredType;
  const convertSymbol = (symbol: ts.Symbol) =>
    convertType(checker, checker.getTypeOfSymbol(symbol));

  if (type.isStringLiteral()) return { kind: 'literal', value: type.value };
  if (type.flags & ts.TypeFlags.String) return { kind: 'string' };
  if (type.flags & ts.TypeFlags.Number) return { kind: 'number' };
  if (type.flags & ts.TypeFlags.BooleanLike) return { kind: 'boolean' };
  if (type.flags & (ts.TypeFlags.Null | ts.TypeFlags.Void)) return { kind: 'null' };
  if (type.isUnion()) {
    return { kind: 'union', variants: type.types.map((variant) => convertType(checker, variant)) };
  }
  if (checker.isArrayType(type)) {
    return { kind: 'array', element: convertType(checker, type.getNumberIndexType()!) };
  }
  const [signature] = type.getCallSignatures();
  if (signature) {
    const awaitedType = checker.getAwaitedType(signature.getReturnType())!;
    return {
      kind: 'method',
      parameters: signature.parameters.map(convertSymbol),
      result: convertType(checker, awaitedType),
      isAsync: awaitedType !== signature.getReturnType(),
    };
  }
  const fields = type.getProperties().map((symbol) => [symbol.name, convertSymbol(symbol)]);
  return { kind: 'object', fields: Object.fromEntries(fields) };
}
