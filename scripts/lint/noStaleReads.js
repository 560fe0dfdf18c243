/**
 * An ESLint rule. React Compiler reuses a result until its inputs change, and `app` and its stores never change
 * identity. So what a component reads from them as it draws would be read once, and then go stale.
 */

const SOURCES = ['useApp', 'useSingleton'];
/** These call their argument there and then, so its body is part of the render. */
const RUN_AT_ONCE = /^(useMemo|map|flatMap|filter|find|findLast|findIndex|some|every|reduce|forEach)$/;

const isHook = (name) => /^use[A-Z]/.test(name);
const isFunction = (node) => /Function/.test(node.type);
const nameCalled = ({ callee }) => callee?.name ?? callee?.property?.name ?? '';

function functionAround(node) {
  let around = node.parent;
  while (around && !isFunction(around)) around = around.parent;
  return around;
}

function runsWith(node, component) {
  const around = functionAround(node);
  if (around === component) return true;
  return Boolean(around) && RUN_AT_ONCE.test(nameCalled(around.parent)) && runsWith(around, component);
}

/** The call that `node`, or a member of it, is the callee or an argument of. */
function callUsing(node) {
  const { parent } = node;
  if (parent.type === 'ChainExpression' || parent.object === node) return callUsing(parent);
  return parent.type === 'CallExpression' ? parent : null;
}

/** `app.library.sources` is data that is handed on, and `app.records` a thing that can be read. */
const isHandedOn = (node, call) => call.callee !== node.parent && call.arguments.includes(node.parent.parent);

module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      stale: 'Read while drawing, this goes stale. Read it through useRecordStore, useDerived or useStore.',
    },
  },
  create(context) {
    function check(node, component) {
      const call = callUsing(node);
      if (!call || isHook(nameCalled(call)) || nameCalled(call) === 'singleton') return;
      if (node.parent.object === node && isHandedOn(node, call)) return;
      if (runsWith(call, component)) context.report({ node: call, messageId: 'stale' });
    }
    return {
      CallExpression(source) {
        if (!SOURCES.includes(source.callee.name)) return;
        const component = functionAround(source);
        check(source, component);
        if (source.parent.type !== 'VariableDeclarator') return;
        for (const { references } of context.sourceCode.getDeclaredVariables(source.parent)) {
          for (const { identifier } of references) check(identifier, component);
        }
      },
    };
  },
};
