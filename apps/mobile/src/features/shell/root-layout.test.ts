import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import './root-layout';

it("reports the phone's connectivity to React Query", () => {
  const [[notifyListener]] = jest.mocked(NetInfo.addEventListener).mock.calls;

  notifyListener({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});
