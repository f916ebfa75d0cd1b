import { isMachinePart } from '../catalog/catalog';
import type { Category, Condition, Kind } from '../listing/terms';

export const QUICK_QUESTIONS = [
    'available',
    'wholesale',
    'shipping',
    'samples',
    'trial',
    'video',
    'warranty',
    'invoice',
    'fit',
    'capacity',
    'leadTime',
    'minimum',
    'pastWork',
] as const;
export type QuickQuestion = (typeof QUICK_QUESTIONS)[number];

interface Goods {
    kind: Kind;
    category: Category;
    subcategory: string;
    condition: Condition;
}

/** The questions that suit a listing's goods. On a request they are things that the supplier can offer. */
export function quickQuestionsFor({ kind, category, subcategory, condition }: Goods): QuickQuestion[] {
    if (category === 'services') {
        return kind === 'offer'
            ? ['capacity', 'leadTime', 'minimum', 'pastWork']
            : ['available', 'capacity', 'leadTime', 'pastWork'];
    }
    if (category !== 'machinery') return ['available', 'wholesale', 'shipping', 'samples'];
    if (isMachinePart({ slug: subcategory })) return ['available', 'fit', 'shipping', 'wholesale'];
    return condition === 'new'
        ? ['available', 'warranty', 'shipping', 'invoice']
        : ['available', 'trial', 'video', 'shipping'];
}
