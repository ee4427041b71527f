import { useEffect } from 'react';
import type { ModalProps } from 'react-native';
import { Platform, View } from 'react-native';

/** Unlike the preset's mock, this one reports a dismissal on iOS, as UIKit does. */
export default function Modal({ visible, onDismiss, children }: ModalProps) {
  useEffect(
    () => (visible && Platform.OS === 'ios' ? () => onDismiss?.() : undefined),
    [onDismiss, visible],
  );
  return visible ? <View aria-modal>{children}</View> : null;
}
