import { useState } from 'react';
import { currentSignInReason } from '../../services/navigation/signInFlow';

/** Read once, so that a screen does not change while it slides away. */
export const useSignInReason = () => useState(currentSignInReason)[0];
