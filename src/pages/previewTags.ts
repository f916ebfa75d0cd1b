import { APP_NAME } from '@mercado-textil/domain';
import { type Markup, html } from './html';

interface Preview {
    url: string;
    title: string;
    description: string;
    image?: string | null;
}

/** What WhatsApp and search engines build a link's preview from. */
export function previewTags(preview: Preview): Markup {
    const openGraph = Object.entries({ type: 'website', site_name: APP_NAME, ...preview });
    return html`<meta name="description" content="${preview.description}" />
        ${openGraph.map(([name, content]) => content && html`<meta property="og:${name}" content="${content}" />`)}
        <link rel="canonical" href="${preview.url}" />`;
}

export const joined = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');
