const path = require('node:path')

/** A Babel plugin. Only Metro implements `require.context`, so Jest gets expo-router's version. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get('callee').matchesPattern('require.context')) return
      const directory = path.resolve(path.dirname(filename), call.node.arguments[0].value)
      call.replaceWith(template.expression.ast`
        require('expo-router/testing-library').getMockContext(${types.stringLiteral(directory)})`)
    },
  },
})
