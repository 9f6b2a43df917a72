import * as SecureStore from 'expo-secure-store';

import { readAppConfig } from '@/config/app-config';

const SERVER = 'server';

export const loadServer = async () =>
  (await SecureStore.getItemAsync(SERVER)) ?? readAppConfig().apiUrl;

/** Null where the server cannot be chosen. */
export const saveServer: ((server: string) => Promise<void>) | null = (server) =>
  SecureStore.setItemAsync(SERVER, server);
