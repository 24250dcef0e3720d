import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { outOfReach } from '../helpers/out-of-reach';
import { Prompt } from './_prompt';
import { ToastCard } from './_toast-card';
import { createFeedback, FeedbackContext, useFeedback } from './feedback-store';
import { hostedToast, useToastLife } from './use-toast';

function Toasts(): ReactNode {
  const state = useStore(useFeedback().store);
  const { toast } = state;
  useToastLife(toast);
  return toast && !hostedToast(state) && <ToastCard toast={toast} />;
}

/** Draws toasts and prompts above its children. */
export function FeedbackProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const [feedback] = useState(createFeedback);
  const question = useStore(feedback.store, (state) => state.question);
  return (
    <FeedbackContext value={feedback}>
      <View style={StyleSheet.absoluteFill} {...outOfReach(question !== null)}>
        {children}
      </View>
      {question && <Prompt question={question} reply={question.reply} />}
      <Toasts />
    </FeedbackContext>
  );
}
