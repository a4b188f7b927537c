export interface TestLogin {
  email: string;
  role: 'admin' | 'editor';
  description: string;
  /** A SQL condition on `groupings` and `denominations`: what the login edits. */
  scopeCondition: string;
}

export const TEST_LOGINS: readonly TestLogin[] = [
  {
    email: 'admin@naqous.test',
    role: 'admin',
    description: 'Admin',
    scopeCondition: 'false',
  },
  {
    email: 'editor@naqous.test',
    role: 'editor',
    description: 'Editor of all Maronite dioceses',
    scopeCondition:
      "denominations.code = 'maronite' and groupings.kind = 'diocese'",
  },
  {
    email: 'saida@naqous.test',
    role: 'editor',
    description: 'Editor of the Diocese of Saida',
    scopeCondition: "groupings.source_key = 'grouping:saida'",
  },
];
