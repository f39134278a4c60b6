import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * @param {string} key
 * @returns {Promise<any>} Null if nothing is stored.
 */
export const readStored = async (key) => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');

/**
 * @param {string} key
 * @param {unknown} value
 */
export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

/** @param {string[]} keys */
export const removeStored = (keys) => Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));

/** @param {string} prefix */
export const storedKeys = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
