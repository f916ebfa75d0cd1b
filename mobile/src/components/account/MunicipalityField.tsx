import type { Place, StateCode } from '@mercado-textil/domain';
import { findPlace, placeText } from '@mercado-textil/domain/places/lookup';
import { searchPlaces } from '@mercado-textil/domain/places/search';
import { cleanLine } from '@mercado-textil/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTexts } from '../../i18n';
import { municipalitiesInUse } from '../../services/account';
import { PickerField } from '../kit';
import type { PickerOption } from '../kit/picker/OptionList';

/** A sheet draws all of its rows, and Oaxaca has 570 municipalities. */
const ROWS = { browsing: 60, searching: 20 };

const distinct = (options: PickerOption<string>[]) =>
    options.filter(({ value }, index) => options.findIndex((other) => other.value === value) === index);

interface MunicipalityFieldProps {
    state: StateCode | null | undefined;
    value: string;
    onChange: (municipality: string) => void;
    error?: string;
}

/** Finds a municipality or town in the bundled gazetteer, so it works offline. Any other name is taken as typed. */
export function MunicipalityField({ state, value, onChange, error }: MunicipalityFieldProps) {
    const words = useTexts().account.profile;
    const { data: inUse } = useQuery({ ...municipalitiesInUse(state), enabled: !value });

    const { options, search, isCut } = useMemo(() => {
        if (!state) return { options: [] };
        const optionOf = (place: Place): PickerOption<string> => ({
            value: placeText(place),
            label: place.name,
            hint: place.isTown && place.municipality ? words.inMunicipality(place.municipality) : undefined,
        });
        const municipalities = searchPlaces(state, '');
        const likeliest = (inUse ?? []).flatMap((name) => findPlace(state, name) ?? []);
        return {
            options: distinct([
                ...(value ? [{ value, label: value }] : []),
                ...[...likeliest, ...municipalities.slice(0, ROWS.browsing)].map(optionOf),
            ]),
            isCut: municipalities.length > ROWS.browsing,
            search: (text: string) => {
                const typed = cleanLine(text);
                const found = searchPlaces(state, typed).slice(0, ROWS.searching);
                const known = findPlace(state, typed);
                const asTyped = { value: typed, label: words.useTyped(typed), icon: 'create-outline' } as const;
                return distinct(known ? [known, ...found].map(optionOf) : [...found.map(optionOf), asTyped]);
            },
        };
    }, [state, value, inUse, words]);

    return (
        <PickerField
            label={words.municipality}
            placeholder={state ? undefined : words.stateFirst}
            disabled={!state}
            options={options}
            search={search}
            searchLabel={words.findMunicipality}
            footnote={isCut ? `${words.typeForMore}\n${words.placesCredit}` : words.placesCredit}
            value={value}
            onChange={onChange}
            error={error}
        />
    );
}
