/** Once the welcome page has been dismissed, preferences hold `value` under `name`. */
export const WELCOME_DISMISSAL = { name: 'welcome', value: 'dismissed' } as const;
