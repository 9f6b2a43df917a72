import { device } from '../device';

export const networkState = () => ({
  isConnected: device.online,
  isInternetReachable: device.online,
});

export default {
  configure() {},
  addEventListener(listener) {
    device.networkListeners.add(listener);
    listener(networkState());
    return () => device.networkListeners.delete(listener);
  },
};
