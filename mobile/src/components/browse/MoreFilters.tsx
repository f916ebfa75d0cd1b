import { unitName } from '@mercado-textil/domain/amounts';
import { UNITS } from '@mercado-textil/domain/listing/terms';
import { capitalized } from '@mercado-textil/domain/text';
import { useState } from 'react';
import type { FilterForm } from '../../hooks/browse/useFilterForm';
import { useLanguage, useTexts } from '../../i18n';
import { filterAttributes } from '../../utils/searchFilters';
import { Card, FoldRow, RowGroup, SwitchRow } from '../kit';
import { AttributeFilter } from './AttributeFilter';
import { ChoiceChips } from './ChoiceChips';

/** The filters that few people need, folded unless one of them is in use. */
export function MoreFilters({ form }: { form: FilterForm }) {
    const words = useTexts().browse.filters;
    const language = useLanguage();
    const { values, errors, change } = form;
    const attributes = filterAttributes(values);
    const [unfolded, setUnfolded] = useState(() =>
        Boolean(values.unit || values.verified || values.withPhotos || attributes.some(({ key }) => values[key])),
    );
    // It unfolds when one of its fields has an error.
    const open = unfolded || attributes.some(({ key }) => errors[key]);
    const fields = (flags: boolean) =>
        attributes
            .filter(({ type }) => (type === 'flag') === flags)
            .map((attribute) => <AttributeFilter key={attribute.key} attribute={attribute} form={form} />);

    return (
        <>
            <Card flush>
                <FoldRow label={open ? words.fewer : words.more} open={open} onChange={setUnfolded} />
            </Card>
            {open && (
                <>
                    <RowGroup>
                        <SwitchRow
                            label={words.verified}
                            value={values.verified ?? false}
                            onChange={(verified) => change({ verified })}
                        />
                        <SwitchRow
                            label={words.withPhotos}
                            value={values.withPhotos ?? false}
                            onChange={(withPhotos) => change({ withPhotos })}
                        />
                        {fields(true)}
                    </RowGroup>
                    <ChoiceChips
                        label={words.unit}
                        options={UNITS.map((value) => ({ value, label: capitalized(unitName(value, language)) }))}
                        value={values.unit}
                        onChange={(unit) => change({ unit })}
                    />
                    {fields(false)}
                </>
            )}
        </>
    );
}
