import { useState } from 'react';
import { ModalSheet } from './ModalSheet';
import type { SheetProps } from './types';

/** Most sheets are never opened, so none costs anything until it is. */
export function Sheet(props: SheetProps) {
    const [opened, setOpened] = useState(false);
    if (props.visible && !opened) setOpened(true);
    return opened ? <ModalSheet {...props} /> : null;
}
