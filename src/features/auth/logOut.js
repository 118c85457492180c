import { clearCredentials } from '../../api/authStore';
import { unregisterPushToken } from '../notifications/pushToken';

const UNREGISTER_TIMEOUT_MS = 3000;

/** Logs out, also offline. The guards then show Login, and the device's user data is erased. */
export async function logOut() {
  await unregisterPushToken({ timeout: UNREGISTER_TIMEOUT_MS });
  clearCredentials();
}
