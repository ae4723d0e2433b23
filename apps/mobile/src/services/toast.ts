import { create } from 'zustand';

interface Toast {
  kind: 'failure' | 'achievement';
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(kind: Toast['kind'], message: string): void {
  useToastStore.setState({ toast: { kind, message } });
}

export function showSaveFailure(): void {
  showToast(
    'failure',
    'That change could not be saved. Free some space on your phone and try again.',
  );
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
