// How one script uses a chunk that another holds, since a second copy of it would have a state of its own.
import { Linter } from 'eslint';

const LENDERS = 'banquetChunks';

/** Code that offers chunks to the other scripts. Each is run when it is first asked for. */
export const lending = (names) => `
  const once = (load, chunk) => () => (chunk ??= load());
  Object.assign((globalThis.${LENDERS} ??= {}), { ${names.map((name) => `'${name}': once(() => require('./${name}'))`)} });`;

/** Turns imports into plain variables, which are read much faster than through the getters that a bundler would add. */
export const borrowing = (code, borrows) =>
  code
    .replace(/import(?:\{([^}]*)\}from)?"\.\/(chunk-\w+\.js)";/g, (statement, bindings = '', name) =>
      borrows(name) ? `var{${bindings.replaceAll(' as ', ':')}}=${LENDERS}['${name}']();` : statement,
    )
    .replace(/import\("\.\/(chunk-\w+\.js)"\)/g, (call, name) =>
      borrows(name) ? `Promise.resolve().then(${LENDERS}['${name}'])` : call,
    );

/** A borrower takes each export once, so it would miss a later assignment to one. */
export function checkLendable(name, code) {
  const linter = new Linter();
  linter.verify(code, {});
  const { ast, scopeManager } = linter.getSourceCode();
  const exported = ast.body.flatMap((node) => (node.type === 'ExportNamedDeclaration' ? node.specifiers : []));
  const variables = exported.map(({ local }) => scopeManager.acquire(ast, true).set.get(local.name));
  if (
    variables.some(({ references }) => references.some((use) => use.isWrite() && use.from.variableScope.block !== ast))
  )
    throw new Error(`${name} exports a variable that it later assigns to. Export a function that reads it instead.`);
}
