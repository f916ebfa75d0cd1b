import { formatNumber } from '@mercado-textil/domain/amounts';
import type { Api, Category, ReplyOf, Subcategory } from '@mercado-textil/domain';
import { CATEGORY_NAMES } from '@mercado-textil/domain/catalog/catalog';
import { Fragment } from 'react';
import { useLargeText } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { Card, Divider, Icon, IconDisc, Row } from '../kit';
import { CATEGORY_LOOKS } from '../listing/categoryLook';

interface CategoryCardProps {
    category: Category;
    /** Shown under the heading; none while the card is folded. */
    subcategories: Subcategory[];
    /** Missing while they load, or offline. */
    counts?: ReplyOf<Api['categories']>['items'][number];
    /** Without it the card cannot fold, and has no row for the whole category. */
    onToggle?: () => void;
    onChoose: (subcategory?: string) => void;
}

export function CategoryCard({ category, subcategories, counts, onToggle, onChoose }: CategoryCardProps) {
    const { browse } = useTexts();
    const language = useLanguage();
    const largeText = useLargeText();
    const { icon, tone } = CATEGORY_LOOKS[category];
    const { full, short } = CATEGORY_NAMES[category];
    const open = subcategories.length > 0;
    const countOf = (slug: string) => counts?.subcategories.find((entry) => entry.slug === slug)?.count;
    const rows = [
        ...(open && onToggle
            ? [{ slug: undefined, label: browse.categories.everything(short[language]), count: counts?.count }]
            : []),
        ...subcategories.map(({ slug, name }) => ({ slug, label: name[language], count: countOf(slug) })),
    ];

    return (
        <Card flush>
            <Row
                label={full[language]}
                hint={counts && browse.count(formatNumber(counts.count))}
                leading={!largeText && <IconDisc name={icon} size="lg" tone={tone} />}
                trailing={onToggle && <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />}
                aria-expanded={onToggle && open}
                onPress={onToggle ?? (() => onChoose())}
            />
            {rows.map(({ slug, label, count }) => (
                <Fragment key={label}>
                    <Divider />
                    <Row
                        label={label}
                        value={count === undefined ? undefined : formatNumber(count)}
                        onPress={() => onChoose(slug)}
                    />
                </Fragment>
            ))}
        </Card>
    );
}
