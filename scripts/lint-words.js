// Fails any words that are written into a template, since they would show in one language only.
// angular-eslint's i18n rule asks for Angular's own markers, and does not look inside bindings.
const SHOWN =
  /^(label|heading|header|hint|placeholder|title|alt|text|message|problem|aria-?(label|description|valuetext))$/i;

const either = (...parts) => parts.flatMap((part) => (part ? literalsIn(part) : []));

/** The literals that an expression can end up showing. Keys, conditions and other arguments are not among them. */
function literalsIn(node) {
  if (typeof node === 'string') return [node];
  switch (node.constructor.name.replace(/^_/, '')) {
    case 'ASTWithSource':
      return either(node.ast);
    case 'LiteralPrimitive':
      return typeof node.value === 'string' ? [node.value] : [];
    case 'Interpolation':
      return either(...node.strings, ...node.expressions);
    case 'TemplateLiteral':
      return either(...node.elements.map(({ text }) => text), ...node.expressions);
    case 'Conditional':
      return either(node.trueExp, node.falseExp);
    case 'Binary':
      return ['+', '??', '||', '&&'].includes(node.operation) ? either(node.left, node.right) : [];
    case 'ParenthesizedExpression':
      return either(node.expression);
    case 'BindingPipe':
      return either(node.exp);
    case 'Call':
      return node.receiver.name === 'say' ? either(...node.args) : [];
    default:
      return [];
  }
}

const noLiteralText = {
  meta: { type: 'problem', messages: { literal: 'Move “{{text}}” to a catalogue in src/words.' } },
  create(context) {
    function check(value, { sourceSpan }) {
      const text = literalsIn(value).find((literal) => /\p{L}/u.test(literal));
      if (text === undefined) return;
      const loc = context.sourceCode.parserServices.convertNodeSourceSpanToLoc(sourceSpan);
      context.report({ loc, messageId: 'literal', data: { text: text.trim() } });
    }
    return {
      'Text, BoundText': (node) => check(node.value, node),
      'TextAttribute, BoundAttribute': (node) => SHOWN.test(node.name) && check(node.value, node),
    };
  },
};

export const wordsInCatalogues = {
  files: ['src/app/**/*.html'],
  ignores: ['src/app/index.html'],
  plugins: { words: { rules: { 'no-literal-text': noLiteralText } } },
  rules: { 'words/no-literal-text': 'error' },
};
