import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../services/services';
import type { Resource } from '../stores/resource';
import { useResumeEffect } from './use-resume-effect';

export interface ResourceState<Data> {
  /** The cached data; null until the first load has succeeded. */
  data: Data | null;
  /** The error of the latest request, or null. It can accompany cached `data`. */
  error: unknown;
  /** True while there is neither data nor an error to show. */
  isLoading: boolean;
  /** True only during `refresh`, so that a background load shows no pull-to-refresh spinner. */
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

/** Returns cached data at once, and reloads it on focus, on foreground and on reconnection. */
export function useResource<Data>(resource: Resource<Data>, key?: string): ResourceState<Data> {
  const { api } = useServices();
  const navigation = useNavigation();
  const data = resource.useData(key);
  const error = resource.useError(key);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!resource.getIsLoading(key)) void resource.refresh(api, key);
    }, [api, key, resource]),
  );

  useResumeEffect(() => {
    if (navigation.isFocused()) void resource.refresh(api, key);
  });

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await resource.refresh(api, key);
    setIsRefreshing(false);
  }, [api, key, resource]);

  return { data, error, isLoading: data === null && error === null, isRefreshing, refresh };
}
