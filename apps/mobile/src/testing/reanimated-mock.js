const mock = require('react-native-reanimated/mock');

// The bundled mock lacks useReducedMotion. expo-router's testing library installs the same mock object.
module.exports = Object.assign(mock, { useReducedMotion: () => false });
