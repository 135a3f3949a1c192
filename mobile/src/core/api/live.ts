import type { Problem } from '@intro-network/contracts/errors';
import {
  LIVE_NAMESPACE,
  type LiveChange,
  type LiveEvents,
  type LiveTopic,
} from '@intro-network/contracts/live';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import EventEmitter from 'eventemitter3';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';

import { SERVER_ORIGIN } from '@config/server';

import { expireToken } from '../session/session';
import { refresh } from './cache';
import { noteReach, useReach } from './http';

interface Heard {
  changed: [LiveChange];
  /** The socket is up, for the first time or again. Changes in between were missed. */
  connected: [];
}

const heard = new EventEmitter<Heard>();

/** Listens to the server's live events. Returns the function that stops listening. */
export function onLive<Name extends keyof Heard>(
  name: Name,
  listener: EventEmitter.EventListener<Heard, Name>,
) {
  heard.on(name, listener);
  return () => void heard.off(name, listener);
}

const RETRY_MS = 5000;

// Left alone, iOS would check the network by polling a third party.
NetInfo.configure({
  reachabilityUrl: `${SERVER_ORIGIN}/health`,
  reachabilityTest: ({ ok }) => Promise.resolve(ok),
  reachabilityShouldRun: () => false,
});

/** Keeps the cache in step with the server for one sign-in. Returns the function that ends it. */
export function followServer(token: string) {
  const socket: Socket<LiveEvents> = io(SERVER_ORIGIN + LIVE_NAMESPACE, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  const changed = new Set<LiveTopic>();
  const refreshChanged = throttle(() => {
    void refresh([...changed]);
    changed.clear();
  }, 250);

  socket.on('changed', change => {
    changed.add(change.topic);
    refreshChanged();
    heard.emit('changed', change);
  });
  socket.on('connect', () => {
    noteReach(true);
    void refresh('all');
    heard.emit('connected');
  });
  // Socket.IO reconnects by itself, except after the server has closed or refused the socket.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', ({ data }: Error & { data?: Problem }) => {
    if (data?.code === 'signed_out') expireToken(token);
    else if (data) retry = setTimeout(() => socket.connect(), RETRY_MS);
    else noteReach(false);
  });

  // A call can fail while the socket stays up, and then no reconnection will read again.
  socket.io.on('ping', () => {
    if (!useReach.getState().reachable) void refresh('all');
  });

  const reconnectNow = () => void socket.disconnect().connect();
  let network: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const before = network;
    network = isConnected === false ? 'none' : type;
    if (network === 'none') noteReach(false);
    // A socket opened on wi-fi is dead on mobile data, and would take most of a minute to notice.
    else if (before && before !== network) reconnectNow();
  });
  const appWatch = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !socket.connected) reconnectNow();
  });

  return () => {
    clearTimeout(retry);
    refreshChanged.cancel();
    stopWatchingNetwork();
    appWatch.remove();
    // A token can end in the background, and then nothing would hear the app come back.
    focusManager.setFocused(undefined);
    socket.close();
  };
}
