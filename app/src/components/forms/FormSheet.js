import { useState } from 'react';

import { BottomSheet } from '../ui';
import { DiscardDialog } from './DiscardDialog';

/** An open BottomSheet that, while it `hasEdits`, asks with `discardMessage` before it closes. */
export function FormSheet({ title, footer, hasEdits, discardMessage, onClose, children }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet
      visible
      title={title}
      footer={footer}
      onClose={hasEdits ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
      <DiscardDialog
        visible={isConfirmingDiscard}
        message={discardMessage}
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
