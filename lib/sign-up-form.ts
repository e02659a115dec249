import { saveUnsent } from './unsent-forms';

export const SIGN_UP_FORM = 'sign-up';

export function startSignUpWith(email: string): void {
  saveUnsent(SIGN_UP_FORM, { email });
}
