import type { ReactElement, ReactNode } from 'react';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { SheetFrame } from './SheetFrame';

/**
 * Shows `render`'s content in the app's only Modal. Resolves once the Modal is
 * gone, with the value passed to `close`, so the caller can then navigate,
 * share or present again; iOS drops any of those during a dismissal. Resolves
 * to undefined when dismissed, or at once if another presentation is open.
 */
export type PresentModal = <Result>(
  title: string,
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

type Presentation = { title: string; content: ReactNode; dismiss: () => void };

const ModalContext = createContext<PresentModal | null>(null);

export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [presentation, setPresentation] = useState<Presentation | null>(null);
  const settlePresentation = useRef<(() => void) | null>(null);

  const presentModal = useCallback<PresentModal>(
    <Result,>(
      title: string,
      render: (close: (result?: Result) => void) => ReactNode,
    ) =>
      new Promise<Result | undefined>(resolve => {
        if (settlePresentation.current) {
          resolve(undefined);
          return;
        }
        let result: Result | undefined;
        const close = (value?: Result): void => {
          result ??= value;
          setPresentation(null);
        };
        settlePresentation.current = () => resolve(result);
        Keyboard.dismiss();
        setPresentation({ title, content: render(close), dismiss: close });
      }),
    [],
  );

  const finishDismissal = useCallback(() => {
    settlePresentation.current?.();
    settlePresentation.current = null;
  }, []);

  // Only iOS reports the end of a dismissal, through `onDismiss`.
  useEffect(() => {
    if (presentation !== null && Platform.OS !== 'ios') {
      return finishDismissal;
    }
    return undefined;
  }, [finishDismissal, presentation]);

  return (
    <ModalContext value={presentModal}>
      {children}
      <Modal
        visible={presentation !== null}
        aria-label={presentation?.title}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={() => presentation?.dismiss()}
        onDismiss={Platform.OS === 'ios' ? finishDismissal : undefined}
      >
        {presentation && (
          <DoubleTapGuard style={styles.fill}>
            <SheetFrame
              title={presentation.title}
              onDismiss={presentation.dismiss}
            >
              {presentation.content}
            </SheetFrame>
          </DoubleTapGuard>
        )}
      </Modal>
    </ModalContext>
  );
}

export function usePresentModal(): PresentModal {
  const presentModal = useContext(ModalContext);
  if (presentModal === null) {
    throw new Error('usePresentModal requires a ModalHost ancestor.');
  }
  return presentModal;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
