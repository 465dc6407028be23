// A Babel plugin that compiles `import()` to `require`, as Metro does for a phone.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').isImport()) return;
      const [specifier] = call.node.arguments;
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${specifier}))`,
      );
    },
  },
});
