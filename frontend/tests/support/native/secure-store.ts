import { device } from '../device';

export const getItemAsync = async (key) => device.keychain.get(key) ?? null;
export const setItemAsync = async (key, value) => void device.keychain.set(key, value);
export const deleteItemAsync = async (key) => void device.keychain.delete(key);
