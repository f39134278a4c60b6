/** Why a member can be reported, in the order shown. */
export const REPORT_REASONS = {
  harassment: {
    label: 'Harassment',
    meaning: 'Insults, threats, sexual pressure, aphobia or other hate.',
  },
  spam: { label: 'Spam or a scam', meaning: 'Advertising, recruiting, or asking for money.' },
  fake: { label: 'Fake profile', meaning: 'Not who they say, or using photos of someone else.' },
  underage: { label: 'Underage', meaning: 'They seem to be under 18.' },
  other: { label: 'Something else', meaning: 'Anything else that breaks the rules.' },
};

/** @typedef {keyof typeof REPORT_REASONS} ReportReason */

export const REASON_CODES = /** @type {ReportReason[]} */ (Object.keys(REPORT_REASONS));

/** Open reports from this many people keep a member out of Discover. */
export const REPORTS_TO_HIDE = 3;
/** How long an ended chat can be reported. */
export const SEALED_DAYS = 30;
/** How long a report and its evidence are kept once it is closed. */
export const EVIDENCE_DAYS = 90;

export const DECISION_REASON = { min: 1, max: 500 };
export const INVITE_USES = { min: 1, max: 1000 };
