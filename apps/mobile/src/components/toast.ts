import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { LabelledAction } from './Button';

export interface ToastRequest {
  message: string;
  tone?: 'neutral' | 'good' | 'caution' | 'bad';
  action?: LabelledAction;
  /** In milliseconds. By default 4 s, or 8 s with an action or bad news. */
  duration?: number;
}

export interface ShownToast extends ToastRequest {
  id: number;
  expiresAt: number;
}

const MOST_SHOWN = 2;
let lastId = 0;

/** `layers` lists the open sheets: toasts are drawn in the top one, or they would lie under its scrim. */
export const useToasts = create<{ toasts: ShownToast[]; layers: string[] }>(() => ({
  toasts: [],
  layers: [],
}));

export function showToast(request: ToastRequest): void {
  const duration = request.duration ?? (request.action || request.tone === 'bad' ? 8000 : 4000);
  const toast = { ...request, id: ++lastId, expiresAt: Date.now() + duration };
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ message }) => message !== toast.message), toast].slice(-MOST_SHOWN),
  }));
  AccessibilityInfo.announceForAccessibility(request.message);
}

export function hideToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}
