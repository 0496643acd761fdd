import { createClient, type Client } from '@family-organizer/sync';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { newId } from '@/platform/newId';
import { storage } from '@/platform/storage';
import { tabChannel } from '@/platform/tabChannel';

/** Hands the engine this device's storage, ids and signals, and opens what the device holds. */
export function startClient(): Client {
  const client = createClient({ storage, newId, tabs: tabChannel });
  AppState.addEventListener('change', (state) => client.setForeground(state !== 'background'));
  addNetworkStateListener(() => client.networkChanged());
  void client.start();
  return client;
}
