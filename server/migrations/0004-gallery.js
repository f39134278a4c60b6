export const STATEMENTS = [
  // A position counts within its kind: 'profile' or 'gallery'. The placeholder is a ThumbHash.
  `alter table photos add kind text not null default 'profile', add placeholder text`,
];
