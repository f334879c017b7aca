const path = require('node:path');

module.exports = {
  dependencies: {
    // A peer of React Navigation. Autolinking and codegen find it only with an explicit root.
    'react-native-screens': { root: path.join(__dirname, 'node_modules/react-native-screens') },
  },
};
