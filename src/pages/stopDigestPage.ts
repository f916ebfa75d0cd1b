import type { Language } from '@mercado-textil/domain';
import { html } from './html';
import { layout } from './layout';

const WORDS = {
    es: {
        asking: ['¿Dejar de recibir el resumen diario?', 'Tus avisos seguirán en la app.'],
        stopped: ['Ya no recibirás el resumen diario', 'Puedes activarlo de nuevo en la app, en Cuenta.'],
        unknown: ['Este enlace no funciona', 'Revisa que esté completo, o apaga el resumen en la app, en Cuenta.'],
        stop: 'Dejar de recibirlo',
    },
    en: {
        asking: ['Stop getting the daily digest?', 'Your notifications will still be in the app.'],
        stopped: ['You will no longer get the daily digest', 'You can turn it on again in the app, under Account.'],
        unknown: [
            'This link does not work',
            'Check that it is whole, or turn the digest off in the app, under Account.',
        ],
        stop: 'Stop it',
    },
} as const;

const STYLE = html`<style>
    button {
        width: 100%;
        margin-top: 8px;
        padding: 14px 16px;
        border: 0;
        border-radius: 16px;
        background: var(--fill);
        color: #fff;
        font: inherit;
        font-weight: 600;
    }
</style>`;

export function stopDigestPage(state: 'asking' | 'stopped' | 'unknown', language: Language): string {
    const [title, detail] = WORDS[language][state];
    return layout({
        language,
        title,
        head: html`<meta name="robots" content="noindex" />${STYLE}`,
        body: html`<article>
            <div>
                <h1>${title}</h1>
                <p>${detail}</p>
                ${state === 'asking' && html`<form method="post"><button>${WORDS[language].stop}</button></form>`}
            </div>
        </article>`,
    });
}
