import { APP_NAME, type Language, MARKET_PATH } from '@mercado-textil/domain';
import { type Markup, html } from './html';

// The app's look, in system fonts: the page must show after one round trip.
const STYLE = html`<style>
    :root {
        color-scheme: light dark;
        --page: #fafafa;
        --surface: #fff;
        --line: #e5e5e5;
        --text: #1a1a1a;
        --soft: #4a4a4a;
        --brand: #8d1b3d;
        --fill: linear-gradient(135deg, #8d1b3d, #6b1530);
    }
    @media (prefers-color-scheme: dark) {
        :root {
            --page: #0a0a0b;
            --surface: #141416;
            --line: #2c2c30;
            --text: #fafafa;
            --soft: #a1a1aa;
            --brand: #e8799b;
        }
    }
    * {
        box-sizing: border-box;
        margin: 0;
    }
    body {
        background: var(--page);
        color: var(--text);
        font:
            1rem/1.5 Inter,
            system-ui,
            sans-serif;
        overflow-wrap: anywhere;
    }
    header {
        background: var(--fill);
        border-bottom: 2px solid #c9a227;
        text-align: center;
    }
    header a {
        display: inline-block;
        padding: 12px 16px;
        color: #fff;
        font-weight: 700;
        text-decoration: none;
    }
    main {
        max-width: 520px;
        margin: auto;
        padding: 16px 16px 0;
    }
    main.wide {
        max-width: 1120px;
    }
    article {
        background: var(--surface);
        border: 1px solid var(--line);
        border-radius: 24px;
        overflow: hidden;
    }
    article div {
        display: grid;
        gap: 8px;
        padding: 16px;
    }
    img {
        display: block;
        width: 100%;
        aspect-ratio: 4/3;
        object-fit: cover;
        background: center/cover;
    }
    h1 {
        font-size: 1.25rem;
        line-height: 1.3;
    }
    p {
        color: var(--soft);
        white-space: pre-line;
    }
    b {
        color: var(--text);
    }
    .price {
        color: var(--brand);
        font-size: 1.5rem;
        font-weight: 700;
        line-height: 1.2;
    }
    .tag {
        justify-self: start;
        padding: 2px 12px;
        border: 1px solid;
        border-radius: 16px;
        font-weight: 600;
    }
    .poster {
        border-top: 1px solid var(--line);
        margin: 4px 0 -12px;
    }
    .poster a {
        display: inline-block;
        padding: 12px 0;
        color: var(--brand);
        font-weight: 700;
    }
    .logo {
        width: 72px;
        aspect-ratio: 1;
        border-radius: 50%;
    }
    h2 {
        margin: 16px 0 8px;
        font-size: 1.125rem;
    }
    .listings {
        display: grid;
        grid-template-columns: repeat(auto-fill, minmax(min(100%, 20rem), 1fr));
        gap: 8px;
        padding: 0;
        list-style: none;
    }
    .listings a {
        display: flex;
        align-items: center;
        gap: 12px;
        height: 100%;
        padding: 8px;
        background: var(--surface);
        border: 1px solid var(--line);
        border-radius: 16px;
        line-height: 1.3;
        text-decoration: none;
    }
    .listings span:first-child {
        padding: 8px;
    }
    .listings img {
        flex: none;
        width: 72px;
        aspect-ratio: 1;
        border-radius: 12px;
        background: var(--line);
    }
    .listings em {
        display: block;
        color: var(--brand);
        font-style: normal;
        font-weight: 600;
    }
    small {
        color: var(--soft);
        font-size: 0.875rem;
        font-weight: 400;
    }
    .summary {
        margin: 4px 0 12px;
    }
    .chips,
    .breadcrumbs {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        padding: 0;
        list-style: none;
    }
    .chips a {
        display: block;
        padding: 11px 16px;
        background: var(--surface);
        border: 1px solid var(--line);
        border-radius: 24px;
        color: var(--brand);
        font-weight: 600;
        text-decoration: none;
    }
    .breadcrumbs {
        row-gap: 0;
    }
    .breadcrumbs:first-child {
        margin-top: -12px;
    }
    .breadcrumbs a {
        display: inline-block;
        padding: 14px 0;
        color: var(--brand);
        font-size: 0.875rem;
    }
    .breadcrumbs li + li::before {
        content: '›';
        margin-right: 8px;
    }
    @media (min-height: 30em) {
        nav {
            position: sticky;
            bottom: 0;
        }
    }
    nav {
        display: grid;
        padding: 12px 0 4px;
        background: var(--page);
    }
    nav a {
        padding: 14px 16px;
        border-radius: 16px;
        color: var(--brand);
        font-weight: 600;
        text-align: center;
        text-decoration: none;
    }
    .wide nav {
        grid-template-columns: minmax(0, 488px);
        justify-content: center;
    }
    nav a:first-of-type {
        background: var(--fill);
        color: #fff;
    }
    nav a:active {
        opacity: 0.8;
    }
</style>`;

interface Page {
    language: Language;
    title: string;
    head?: Markup;
    /** Fills a computer's window with a grid. */
    wide?: boolean;
    body: Markup;
}

export const layout = ({ language, title, head, wide, body }: Page): string =>
    html`<!doctype html>
        <html lang="${language}">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${title} · ${APP_NAME}</title>
                ${head} ${STYLE}
            </head>
            <body>
                <header><a href="${MARKET_PATH}">${APP_NAME}</a></header>
                <main ${wide && html`class="wide"`}>${body}</main>
            </body>
        </html>`.html;
