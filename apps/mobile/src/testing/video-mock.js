const { useState } = require('react');
const { View } = require('react-native');

function useVideoPlayer(source, setUp) {
  const [player] = useState(() => {
    const newPlayer = { source, play: jest.fn(), pause: jest.fn() };
    setUp?.(newPlayer);
    return newPlayer;
  });
  return player;
}

module.exports = { useVideoPlayer: jest.fn(useVideoPlayer), VideoView: View };
