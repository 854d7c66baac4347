import { deleteMe } from '@mba/domain/api/deletion';
import { useMutation } from '@tanstack/react-query';
import { toast } from '@/src/lib/toast';
import { forgetAccount } from './account';
import { call, errorMessage } from './api';

export const useDeleteAccount = () =>
  useMutation({
    async mutationFn(userId: string) {
      await call(deleteMe);
      await forgetAccount(userId);
      toast.success('Your account has been deleted.');
    },
    onError: (error) => toast.error(errorMessage(error)),
  });
