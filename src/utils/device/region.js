import { getLocales } from 'expo-localization';

/** @returns {string | undefined} The device's region, such as "GB". */
export const getRegion = () => getLocales()[0].regionCode ?? undefined;
