import { DESCRIPTION_MAX } from '../listing';
import { cutText, foldText } from '../text';
import { cleanMessage } from './message';
import type { Advert, AdvertDraft } from './types';

/** Reads an advert pasted from a chat. */
export function readAdvert(pasted: string): Advert {
    const message = cleanMessage(pasted);
    if (!message) return { draft: {} };
    const kind = /\b(busco|compro|necesito|ocupo|solicito|alguien)\b/.test(foldText(message)) ? 'request' : 'offer';
    return { draft: { kind, description: cutText(message, DESCRIPTION_MAX) } };
}

export const draftFromMessage = (pasted: string): AdvertDraft => readAdvert(pasted).draft;
