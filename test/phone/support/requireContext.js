// A Babel plugin that does for Jest what Metro does with `require.context`.
const path = require('node:path');

module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const directory = JSON.stringify(path.resolve(filename, '..', call.node.arguments[0].value));
      call.replaceWith(
        template.expression.ast(`Object.assign((name) => require(${directory} + '/' + name), {
          keys: () => require('node:fs').readdirSync(${directory}, { recursive: true })
            .filter((name) => name.includes('.'))
            .map((name) => './' + name),
        })`),
      );
    },
  },
});
