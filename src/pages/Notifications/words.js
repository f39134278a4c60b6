import { DISCREET_NAME, NOTIFICATIONS } from '../../utils/rules/notifications';

export const WHAT_IT_SHOWS = `A notification comes from “${DISCREET_NAME}” and says no more than “${NOTIFICATIONS.message.text}” It never shows a name, or what anyone wrote.`;
