import { resolve } from 'node:path';
import ts from 'typescript';

/** The lines that the type checker would refuse in a file at that path. `others` stand in for files, by their paths. */
export function linesFailing(path, lines, others = {}) {
  const texts = Object.entries({ [path]: lines.join(';\n'), ...others });
  const files = new Map(texts.map(([name, text]) => [resolve(name), text]));
  const options = { strict: true, types: [], target: ts.ScriptTarget.ES2022, module: ts.ModuleKind.Preserve };
  const host = ts.createCompilerHost(options);
  host.readFile = (name) => files.get(resolve(name)) ?? ts.sys.readFile(name);
  const program = ts.createProgram([resolve(path)], options, host);
  const failed = program
    .getSemanticDiagnostics(program.getSourceFile(resolve(path)))
    .map(({ file, start }) => lines[file.getLineAndCharacterOfPosition(start).line]);
  return [...new Set(failed)];
}
