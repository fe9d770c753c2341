import http from 'node:http';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { routingQueue } from 'expo-router/build/global-state/routing';

import { queryClient } from '@/api/queryClient';
import { useOverlayStore } from '@/stores/overlayStore';

configure({ asyncUtilTimeout: 20_000 });

// After a long render, Node would reuse an idle connection that the server has closed, and fail the request.
http.globalAgent = new http.Agent({ keepAlive: false });

// Responses of the real server arrive outside any act() scope, so React has to schedule their updates itself.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A garbage-collection timer would keep the worker process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  // A navigation that was queued as the test ended would run in the next test's app.
  routingQueue.queue = [];
  queryClient.clear();
  useOverlayStore.setState(useOverlayStore.getInitialState());
  await AsyncStorage.clear();
  for (const socket of WebSocket.instances.splice(0)) socket.terminate();
});
