import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { outOfReach } from '../helpers/out-of-reach';
import { Prompt } from './_prompt';
import { ToastCard } from './_toast-card';
import { createFeedback, FeedbackContext } from './feedback-store';

/** Draws toasts and prompts above its children. */
export function FeedbackProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const [feedback] = useState(createFeedback);
  const { question, toast } = useStore(feedback.store);
  return (
    <FeedbackContext value={feedback}>
      <View style={StyleSheet.absoluteFill} {...outOfReach(question !== null)}>
        {children}
      </View>
      {question && <Prompt question={question} reply={question.reply} />}
      {toast && <ToastCard toast={toast} />}
    </FeedbackContext>
  );
}
