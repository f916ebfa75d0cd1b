import { locate } from '@mercado-textil/domain/places/lookup';
import { useState } from 'react';
import { MunicipalityField } from '../components/account/MunicipalityField';
import { RadiusChips } from '../components/browse/RadiusChips';
import { Button, RowGroup, Screen, StatePicker, SwitchRow, Text } from '../components/kit';
import { useTexts } from '../i18n';
import { refreshListings } from '../services/listings';
import { goToTab } from '../services/navigation/navigationRef';
import type { ScreenProps } from '../services/navigation/types';
import { currentOrigin, pickOrigin, readOrigin } from '../stores/origin';
import { changeSearch, useSearch } from '../stores/search';

export default function DistanceScreen({ route }: ScreenProps<'Distance'>) {
    const words = useTexts().browse.distance;
    const search = useSearch();
    const origin = readOrigin(search.near ?? currentOrigin());
    const [state, setState] = useState(origin?.state);
    const [municipality, setMunicipality] = useState(origin?.municipality ?? '');
    const [radiusKm, setRadiusKm] = useState(search.radiusKm);
    const [nearestFirst, setNearestFirst] = useState(route.params?.nearestFirst ?? search.sort === 'nearest');
    const isKnown = state !== undefined && locate(state, municipality) !== undefined;

    function apply() {
        const near = `${state}:${municipality}`;
        if (near !== currentOrigin()) {
            pickOrigin(near);
            // Every card's distance is now out of date.
            void refreshListings();
        }
        const otherSort = search.sort === 'nearest' ? undefined : search.sort;
        changeSearch({ near, radiusKm, sort: nearestFirst ? 'nearest' : otherSort });
        goToTab('Home');
    }

    return (
        <Screen
            title={words.title}
            back="close"
            footer={<Button label={words.apply} disabledReason={!isKnown && words.placeFirst} onPress={apply} />}
        >
            <Text color="secondary">{words.explanation}</Text>
            <StatePicker
                value={state}
                onChange={(picked) => {
                    if (picked !== state) setMunicipality('');
                    setState(picked);
                }}
            />
            <MunicipalityField
                state={state}
                value={municipality}
                error={municipality && !isKnown ? words.unknownPlace : undefined}
                onChange={setMunicipality}
            />
            <RadiusChips label={words.radius} value={radiusKm} onChange={setRadiusKm} />
            <RowGroup>
                <SwitchRow label={words.nearestFirst} value={nearestFirst} onChange={setNearestFirst} />
            </RowGroup>
        </Screen>
    );
}
