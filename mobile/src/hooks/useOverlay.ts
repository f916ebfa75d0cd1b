import { useLayoutEffect } from 'react';
import { countOne } from '../stores/messageArea';
import { shieldFromTaps } from '../stores/tapShield';

/** For a sheet or a dialog: messages move out from under it, and the tap that closes it cannot reach what is beneath. */
export function useOverlay(visible: boolean): void {
    useLayoutEffect(() => {
        if (!visible) return;
        const uncount = countOne('overlays');
        return () => {
            uncount();
            shieldFromTaps('screen');
        };
    }, [visible]);
}
