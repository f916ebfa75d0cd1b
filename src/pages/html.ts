import escapeHtml from 'escape-html';

/** Text that is already HTML. */
export interface Markup {
    readonly html: string;
}

type Value = Markup | string | false | null | undefined | Value[];

function render(value: Value): string {
    if (!value) return '';
    if (Array.isArray(value)) return value.map(render).join('');
    return typeof value === 'string' ? escapeHtml(value) : value.html;
}

/** A template whose values are escaped, unless they are markup themselves. */
export const html = (parts: TemplateStringsArray, ...values: Value[]): Markup => ({
    html: parts.map((part, index) => part.replace(/\s*\n\s*/g, ' ') + render(values[index])).join(''),
});
