/** A browser rejects play() when the element is paused or removed first, and Expo's web players leave that unhandled. */
export function ignoreInterruptedPlayback(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).catch((error: DOMException) => {
      if (error.name !== 'AbortError' && error.name !== 'NotAllowedError') throw error;
    });
  };
}
