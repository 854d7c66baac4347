import { getAppleNonce, signInByApple } from '@mba/domain/api/apple';
import { useMutation } from '@tanstack/react-query';
import { appleSignIn } from '@/src/platform/apple-sign-in';
import { startSession } from '@/src/stores/session';
import { call } from './api';

export const useAppleSignIn = () =>
  useMutation({
    async mutationFn() {
      const { nonce } = await call(getAppleNonce);
      const body = await appleSignIn?.authorise(nonce);
      if (body) await startSession(await call(signInByApple, { body }));
    },
  });
