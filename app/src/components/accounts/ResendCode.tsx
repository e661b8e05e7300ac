import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/Button';
import { api } from '@/services/api';
import { showToast } from '@/stores/toastStore';

interface Props {
  route: 'POST /auth/magic-link' | 'POST /auth/recovery';
  form: { getValues(name: 'email'): string; refuse: (error: Error) => void };
}

/** For a mail that never came, or went to a mistyped address. */
export function ResendCode({ route, form }: Props) {
  const resend = useMutation({
    mutationFn: () => api(route, { body: { email: form.getValues('email') } }),
    onSuccess: () => showToast('Another code is on its way'),
    onError: form.refuse,
  });
  return (
    <Button
      variant="quiet"
      label="Send another code"
      busy={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
