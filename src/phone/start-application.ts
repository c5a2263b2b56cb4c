import { type Application, createApplication } from '../application';
import { createPhoneServices } from './phone-services';

export type StartupResult = { application: Application } | { error: unknown };

/** Never rejects. */
export async function startApplication(): Promise<StartupResult> {
  try {
    return { application: await createApplication(await createPhoneServices()) };
  } catch (error) {
    console.error('createApplication failed', error);
    return { error };
  }
}
