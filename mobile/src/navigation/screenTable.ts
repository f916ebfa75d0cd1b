import type { ComponentType } from 'react';

/** A screen takes `ScreenProps<'Name'>`, or nothing. */
export type ScreenComponent = ComponentType<never> & { preload?: () => void };

export interface ScreenEntry {
    screen: ScreenComponent;
    /** Under /app/. `:name` takes a parameter. */
    path: string;
    /** More addresses that open it, from the root. */
    aliases?: string[];
    /** Text parameters that the address keeps. The others never reach it, nor come from it. */
    query?: string[];
    /** It makes no sense without what led to it, so its address opens Home. */
    transient?: true;
    /** A guest who arrives by its address is asked to sign in. */
    needsAccount?: true;
    /** For whom its code is fetched soon after the start, so that it opens offline on the web. */
    preload?: 'everyone' | 'members';
    fromBelow?: true;
    /** On a wide window it covers the side navigation too. */
    fullWindow?: true;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;
