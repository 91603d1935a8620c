import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../controls/Button';

interface DialogButtonProps extends Omit<ButtonProps, 'onPress'> {
  children: (close: () => void) => ReactNode;
}

/** A button together with the dialog that it opens. */
export function DialogButton({ children, ...button }: DialogButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setIsOpen(true)} />
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
