import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';
import { create } from 'zustand';

const useModalQueue = create<{ ids: string[] }>(() => ({ ids: [] }));

type Props = { label: string; onClose: () => void; children: ReactNode };

/** A transparent native modal. iOS drops one that opens over another, so it waits for earlier ones to unmount. */
export function QueuedModal({ label, onClose, children }: Props) {
  const id = useId();
  const isFirst = useModalQueue(({ ids }) => ids[0] === id);

  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    useModalQueue.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useModalQueue.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [id]);

  if (!isFirst) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
