import { useEffect } from 'react';
import { useStore } from 'zustand';

import { dotted } from '../helpers/lists';
import { useAnnouncement } from '../helpers/use-announcement';
import { useTokens } from '../tokens';
import { type FeedbackState, type Toast, useFeedback } from './feedback-store';

/** Speaks a toast, and takes it away in time. */
export function useToastLife(toast: Toast | null): void {
  const { time } = useTokens();
  const feedback = useFeedback();
  useAnnouncement(dotted([toast?.title, toast?.message]));
  useEffect(() => {
    if (!toast) return;
    const brief = toast.tone === 'done' && !toast.action && !toast.message;
    const timer = setTimeout(
      () => feedback.toast(null),
      brief ? time.briefToast : time.toast
    );
    return () => clearTimeout(timer);
  }, [feedback, time, toast]);
}

/** The toast that a screen shows in its own layout. One with buttons needs the card. */
export function hostedToast({ toast, hosts }: FeedbackState): Toast | null {
  return hosts > 0 && !toast?.action && !toast?.onDetails ? toast : null;
}

/** Takes the toasts that are only words, so that they cover nothing. */
export function useHostedToast(inView: boolean): Toast | null {
  const { store } = useFeedback();
  useEffect(() => {
    if (!inView) return;
    store.setState(({ hosts }) => ({ hosts: hosts + 1 }));
    return () => store.setState(({ hosts }) => ({ hosts: hosts - 1 }));
  }, [store, inView]);
  return useStore(store, (state) => (inView ? hostedToast(state) : null));
}
