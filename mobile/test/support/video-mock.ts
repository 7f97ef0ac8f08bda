import { EventEmitter } from 'node:events';
import { createElement, useState } from 'react';
import { View } from 'react-native';

function useVideoPlayer(device, source) {
  return useState(() => {
    const events = new EventEmitter();
    const player = {
      source,
      status: 'loading',
      playing: false,
      play: () => void (player.playing = true),
      pause: () => void (player.playing = false),
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
      setStatus: (status) => void events.emit('statusChange', { status }),
    };
    device.videoPlayers.push(player);
    return player;
  })[0];
}

/** Stands in for expo-video. A test finds each player in `device.videoPlayers` and sets its status. */
export const videoOn = (device) => ({
  useVideoPlayer: (source) => useVideoPlayer(device, source),
  VideoView: () => createElement(View),
});
