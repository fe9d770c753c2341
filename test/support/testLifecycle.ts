import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { useOverlayStore } from '@/stores/overlayStore';

configure({ asyncUtilTimeout: 20_000 });

// Responses of the real server arrive between a test's steps.
notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));

// A garbage-collection timer would keep the worker process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  useOverlayStore.setState(useOverlayStore.getInitialState());
  await AsyncStorage.clear();
});
