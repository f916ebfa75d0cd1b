import escapeHtml from 'escape-html';

/** Text that is already HTML. */
export interface Markup {
    readonly html: string;
}

type Gap = Markup | string | false | null | undefined | Gap[];

function render(gap: Gap): string {
    if (!gap) return '';
    if (Array.isArray(gap)) return gap.map(render).join('');
    return typeof gap === 'string' ? escapeHtml(gap) : gap.html;
}

/** A template whose gaps are escaped, unless they are markup themselves. */
export const html = (parts: TemplateStringsArray, ...gaps: Gap[]): Markup => ({
    html: parts.map((part, index) => part.replace(/\s*\n\s*/g, ' ') + render(gaps[index])).join(''),
});
