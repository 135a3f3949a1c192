import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** Names what will happen, such as "Delete note". */
  action: string;
  danger?: boolean;
}

export const useQuestion = create<{ open?: Question & { answer: (yes: boolean) => void } }>(
  () => ({}),
);

/** Asks before something that is hard to undo. Resolves to whether the member agreed. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise(resolve => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ open: undefined });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}
