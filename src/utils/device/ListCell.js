/**
 * FlashList's own cell suits phones, whose screen readers go by position. See the web twin.
 * @type {import('react').ComponentType<any> | undefined}
 */
export const ListCell = undefined;
