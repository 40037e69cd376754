import type { Credentials } from '../../protocol/auth';

export const DEMO_LOGIN: Credentials = { email: 'demo@example.com', password: 'benchtag-demo' };
