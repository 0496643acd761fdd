import { addNetworkStateListener } from 'expo-network';

import { watchNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it('reports another network, and not each reading of the same one', () => {
  const onChange = jest.fn();
  watchNetwork(onChange);
  const [report] = addNetworkStateListener.mock.lastCall;
  const mobile = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };

  for (let reading = 0; reading < 3; reading++) report(mobile);
  expect(onChange).toHaveBeenCalledTimes(1);
  report({ ...mobile, isInternetReachable: false });
  report({ ...mobile, type: 'WIFI' });
  expect(onChange).toHaveBeenCalledTimes(3);
});
