import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { haptics } from '@/lib/haptics';
import { useTimeout } from '@/lib/useTimeout';
import { showToast } from '@/stores/toastStore';
import { IconButton } from './IconButton';

export function CopyButton({ text, label }: { text: string; label: string }) {
  const [copied, setCopied] = useState(false);
  useTimeout(copied, 1500, () => setCopied(false));

  async function copy() {
    if (!(await setStringAsync(text)))
      return showToast('Copying is blocked. Select the text instead.', 'bad');
    haptics.select();
    setCopied(true);
  }

  return (
    <IconButton
      variant="quiet"
      icon={copied ? 'checkmark' : 'copy-outline'}
      label={copied ? 'Copied' : label}
      onPress={() => void copy()}
    />
  );
}
