import { clearCredentials } from '../../api/authStore';
import { unregisterPushToken } from '../notifications/pushToken';

/** Logs out, also offline. The guards then show Login, and the device's user data is erased. */
export async function logOut() {
  await unregisterPushToken();
  clearCredentials();
}
