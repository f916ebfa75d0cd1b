import { create } from 'zustand';

export interface ToastAction {
    label: string;
    onPress: () => void;
}

export interface Toast {
    tone: 'success' | 'error' | 'info';
    message: string;
    action?: ToastAction;
}

export const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));
