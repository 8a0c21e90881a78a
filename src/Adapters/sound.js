import Sound from 'react-native-sound';

export const sound = {
  /** Resolves when playback ends, and rejects when `url` cannot be loaded or decoded. */
  play(url) {
    Sound.setCategory('Playback');
    return new Promise((resolve, reject) => {
      const player = new Sound(url, '', loadError => {
        if (loadError) {
          reject(new Error(`Loading the audio at ${url} failed`));
          return;
        }
        player.play(isSuccess => {
          player.release();
          if (isSuccess) {
            resolve();
          } else {
            reject(new Error(`Decoding the audio at ${url} failed`));
          }
        });
      });
    });
  },
};
