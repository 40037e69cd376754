import { ApiError } from '../../src/services/api/errors';
import { createHttpAuthApi } from '../../src/services/api/httpAuthApi';
import { DEMO_LOGIN } from './demoLogin';

/** Registers the demo account on the server at `apiUrl`. An existing account is left as it is. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  try {
    await createHttpAuthApi(apiUrl).register(DEMO_LOGIN);
  } catch (error) {
    const isRegistered = error instanceof ApiError && error.status === 409;
    if (!isRegistered) throw error;
  }
}
