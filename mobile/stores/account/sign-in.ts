import type { Credentials, EmailConfirmation, PasswordChange, User } from '@detention/core';
import * as api from '@/api/sign-in';
import type { Foundation } from './foundation';
import { requireStrongPassword } from './password-strength';

/** The account's email and password. None of this is queued: it all needs signal. */
export interface SignIn {
  requestCode(): Promise<void>;
  confirmEmail(confirmation: EmailConfirmation): Promise<void>;
  changeEmail(change: Credentials): Promise<User>;
  changePassword(change: PasswordChange): Promise<void>;
}

export function createSignIn({ client, sync, profile }: Foundation): SignIn {
  async function accept(answer: Promise<User>): Promise<User> {
    const user = await answer;
    await sync.acceptUser(user);
    return user;
  }

  return {
    requestCode: async () => void (await accept(api.requestEmailCode(client))),
    async confirmEmail(confirmation) {
      await accept(api.confirmEmail(client, confirmation));
      // Held mail is leaving now.
      void sync.syncNow();
    },
    changeEmail: (change) => accept(api.changeEmail(client, change)),
    async changePassword(change) {
      await requireStrongPassword({ email: profile.store.getState().user.email, password: change.password });
      await api.changePassword(client, change);
    },
  };
}
