import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import { useProgress, type Track } from '@/hooks/use-progress';
import { useProvided } from '@/hooks/use-provided';

import { ConfirmDialog, type Question } from './ConfirmDialog';
import { Toast, type Message } from './Toast';
import { WorkCover } from './WorkProgress';

interface Feedback {
  toast: (message: Message) => void;
  /** Shows what went wrong; errors in this app carry a message that is fit to show. */
  toastError: (error: unknown) => void;
  confirm: (question: Question) => Promise<boolean>;
  /** Runs a task, and covers the screen with its progress if it is long. */
  track: Track;
  /** Takes away what is showing. A question is answered with no. */
  dismiss: () => void;
}

interface Outlets {
  topmost: string | undefined;
  register: (id: string) => () => void;
  content: ReactNode;
}

const FeedbackContext = createContext<Feedback | null>(null);
const OutletsContext = createContext<Outlets | null>(null);

export const useFeedback = () => useProvided(FeedbackContext);

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<Message>();
  const [asking, setAsking] = useState<Question & { onAnswer: (confirmed: boolean) => void }>();
  const [outlets, setOutlets] = useState<string[]>([]);
  const { progress, track } = useProgress();

  const feedback = useMemo<Feedback>(
    () => ({
      toast: setMessage,
      toastError: (error) =>
        setMessage({ failed: true, text: error instanceof Error ? error.message : String(error) }),
      confirm: (question) =>
        new Promise<boolean>((onAnswer) => setAsking({ ...question, onAnswer })).finally(() =>
          setAsking(undefined),
        ),
      track,
      dismiss() {
        setMessage(undefined);
        setAsking((question) => void question?.onAnswer(false));
      },
    }),
    [track],
  );
  const hideMessage = useCallback(() => setMessage(undefined), []);
  const register = useCallback((id: string) => {
    setOutlets((ids) => [...ids, id]);
    return () => setOutlets((ids) => ids.filter((other) => other !== id));
  }, []);

  const content = (
    <>
      {progress && <WorkCover {...progress} />}
      {message && <Toast message={message} overSheet={outlets.length > 0} onDone={hideMessage} />}
      {asking && <ConfirmDialog {...asking} />}
    </>
  );

  return (
    <FeedbackContext value={feedback}>
      <OutletsContext value={{ topmost: outlets.at(-1), register, content }}>
        {children}
        {outlets.length === 0 && content}
      </OutletsContext>
    </FeedbackContext>
  );
}

/** A modal covers everything outside it, so feedback shows inside the topmost one. */
export function FeedbackOutlet() {
  const id = useId();
  const { topmost, register, content } = useProvided(OutletsContext);
  useEffect(() => register(id), [id, register]);
  return topmost === id ? content : null;
}
