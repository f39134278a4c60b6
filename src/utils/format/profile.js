import { GROUPS, GROUP_NAMES } from '../rules/identities';
import { INTENT_TERMS } from '../rules/terms';

/** @import { PublicProfile } from '../rules/schemas/replies' */
/** @import { GroupName } from '../rules/identities' */

const BAND_LABELS = {
  '<5': 'Under 5 km',
  '<10': 'Under 10 km',
  '<25': 'Under 25 km',
  '<50': 'Under 50 km',
  '50+': '50+ km',
};

/**
 * Keeps a right-to-left name from reordering or realigning the line around it.
 * @param {{displayName: string}} profile
 */
export const nameOf = ({ displayName }) =>
  /[\u0590-\u08ff\u200f\u202a-\u202e\ufb1d-\ufefc]/.test(displayName)
    ? `\u200e\u2068${displayName}\u2069`
    : displayName;

/** @param {{displayName: string, age: number}} profile */
export const nameAndAge = (profile) => `${nameOf(profile)}, ${profile.age}`;

/** @param {Pick<PublicProfile, 'distanceBand' | 'intent'>} profile */
export const distanceAndIntent = ({ distanceBand, intent }) =>
  [distanceBand && BAND_LABELS[distanceBand], INTENT_TERMS[intent].label]
    .filter(Boolean)
    .join(' · ');

/** @typedef {Pick<PublicProfile, GroupName | 'aceOther'>} Identities */

/**
 * A member's identities with their labels. Their own words stand in for "other".
 * @param {Identities} profile
 */
export const identitiesOf = (profile) =>
  GROUP_NAMES.flatMap((group) =>
    profile[group].map((code) => {
      const term = GROUPS[group].terms[code];
      const ownWords = group === 'aceIdentities' && code === 'other' && profile.aceOther;
      return {
        key: `${group} ${code}`,
        group,
        ...(ownWords ? { label: ownWords, meaning: 'In their own words.' } : term),
      };
    }),
  );
