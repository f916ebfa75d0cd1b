import type { Place, StateCode } from '@mercado-textil/domain';
import { placeText } from '@mercado-textil/domain/places/lookup';
import { searchAllPlaces } from '@mercado-textil/domain/places/search';
import { formatPlace } from '@mercado-textil/domain/states';
import { type Ref, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useTexts } from '../../i18n';
import { Row, RowGroup, TextField } from '../kit';

const SHOWN = 4;

export interface ChosenPlace {
    state: StateCode;
    municipality: string;
}

interface PlaceSearchFieldProps {
    /** Offered before anything is typed. */
    likely: ChosenPlace;
    isChosen: boolean;
    invalid: boolean;
    /** Null once the text no longer names what was chosen. */
    onChange: (place: ChosenPlace | null) => void;
    onNotListed: () => void;
    onFocus: () => void;
    ref: Ref<TextInput>;
}

const toChosen = (place: Place): ChosenPlace => ({ state: place.state, municipality: placeText(place) });

/** Sets the state and the municipality with one tap on a suggestion. */
export function PlaceSearchField({
    likely,
    isChosen,
    invalid,
    onChange,
    onNotListed,
    ...field
}: PlaceSearchFieldProps) {
    const { account, leads } = useTexts();
    const words = leads.signIn;
    const [text, setText] = useState('');
    const typed = useDeferredValue(text.trim());
    const found = useMemo(() => searchAllPlaces(typed).slice(0, SHOWN).map(toChosen), [typed]);

    function type(changed: string) {
        setText(changed);
        if (isChosen) onChange(null);
    }

    function choose(place: ChosenPlace) {
        setText(formatPlace(place));
        onChange(place);
        Keyboard.dismiss();
    }

    return (
        <>
            <TextField
                {...field}
                wraps
                label={words.place}
                hint={isChosen || !typed ? undefined : account.profile.placesCredit}
                error={invalid ? words.placeMissing : undefined}
                autoComplete="off"
                autoCorrect={false}
                value={text}
                onChangeText={type}
            />
            {!isChosen && (
                <RowGroup>
                    {(typed ? found : [likely]).map((place, index) => (
                        <Row
                            key={index}
                            icon="location-outline"
                            label={formatPlace(place)}
                            trailing={null}
                            onPress={() => choose(place)}
                        />
                    ))}
                    {typed ? <Row icon="create-outline" label={words.notListed} onPress={onNotListed} /> : null}
                </RowGroup>
            )}
        </>
    );
}
