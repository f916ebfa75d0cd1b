import type { StateCode } from '@mercado-textil/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n';
import { municipalitiesQuery } from '../../services/account';
import { Chip, ChipRow, TextField } from '../kit';

const SHOWN = 4;

interface MunicipalityFieldProps {
    state: StateCode | null | undefined;
    value: string;
    onChange: (municipality: string) => void;
    error?: string;
}

/** Free text, with the names that others in that state already use as one-tap chips. */
export function MunicipalityField({ state, value, onChange, error }: MunicipalityFieldProps) {
    const { profile } = useTexts().account;
    // An answer that came filled in, or from a chip, needs no suggestions.
    const [typing, setTyping] = useState(false);
    const typed = value.trim();
    const wanted = typing || !typed;
    const { data = [] } = useQuery({
        ...municipalitiesQuery(state, typed),
        enabled: wanted,
        placeholderData: (previous, query) => (query?.queryKey[1] === state ? previous : undefined),
    });
    const suggestions = wanted ? data.filter((name) => name !== typed).slice(0, SHOWN) : [];

    const change = (municipality: string, byTyping: boolean) => {
        setTyping(byTyping);
        onChange(municipality);
    };

    return (
        <View>
            <TextField
                label={profile.municipality}
                autoCapitalize="words"
                autoCorrect={false}
                value={value}
                onChangeText={(text) => change(text, true)}
                error={error}
            />
            <ChipRow>
                {suggestions.map((name) => (
                    <Chip key={name} icon="location-outline" label={name} onPress={() => change(name, false)} />
                ))}
            </ChipRow>
        </View>
    );
}
