// Fails an import that reaches up. Each folder under src may import only itself and those listed before it.
import { dirname, relative, resolve, sep } from 'node:path';

const within = (parent, folders) => folders.split(' ').map((folder) => `${parent}/${folder}`);

/** Lowest first. A folder that is listed beside its parent is a floor of its own; any other is part of its parent's. */
const FLOORS = [
  'words',
  ...within('rules', 'time money records booking billing orders history upgrade overview notices save recovery'),
  'sheets',
  ...within('sheets', 'read import export'),
  ...within('server', 'database access backups calendar notices'),
  'server',
  ...within('app', 'device data ui notices export orders diary booking events admin forecast recovery more sign-in'),
  'app',
];

const SOURCE = resolve(import.meta.dirname, '../src');

/** The folder that a file's floor goes by. One that is not in the list has to be added to it. */
function folderOf(file) {
  const [top, inner] = relative(SOURCE, dirname(file)).split(sep);
  return inner && top !== 'words' ? `${top}/${inner}` : top;
}

const oneWay = {
  meta: {
    type: 'problem',
    messages: {
      up: '{{from}} may not import {{to}}, which is above it. See FLOORS in scripts/lint-floors.js.',
      unlisted: 'Give {{from}} its place among FLOORS in scripts/lint-floors.js.',
    },
  },
  create(context) {
    const from = folderOf(context.filename);
    function check({ source }) {
      if (!source?.value?.startsWith('.')) return;
      const to = folderOf(resolve(dirname(context.filename), source.value));
      if (FLOORS.indexOf(to) > FLOORS.indexOf(from))
        context.report({ node: source, messageId: 'up', data: { from, to } });
    }
    if (!FLOORS.includes(from))
      return { Program: (node) => context.report({ node, messageId: 'unlisted', data: { from } }) };
    return { 'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check };
  },
};

export const oneWayFloors = {
  files: ['src/**/*.ts'],
  ignores: ['**/*.test.ts'],
  plugins: { floors: { rules: { 'one-way': oneWay } } },
  rules: { 'floors/one-way': 'error' },
};
