import type { Listing } from '@mercado-textil/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useDebounced } from '../../hooks/useDebounced';
import { useTexts } from '../../i18n';
import { myListingsQuery } from '../../services/myListings';
import { ListingLine } from '../contact/ListingLine';
import { Button, Card, IconButton, Pressable, QueryView, SearchField, Sheet, Text } from '../kit';

interface OfferPickerProps {
    request: Listing;
    value: Listing | null;
    onChange: (offer: Listing | null) => void;
}

function OfferList({ request, onChange }: Omit<OfferPickerProps, 'value'>) {
    const { leads } = useTexts();
    const [search, setSearch] = useState('');
    const query = useInfiniteQuery(myListingsQuery(['active'], useDebounced(search)));
    const likeness = ({ category, subcategory }: Listing) =>
        Number(category === request.category) + Number(subcategory === request.subcategory);
    const offers = (query.data?.pages ?? [])
        .flatMap(({ items }) => items)
        .filter(({ kind }) => kind === 'offer')
        .sort((one, other) => likeness(other) - likeness(one));

    return (
        <>
            <SearchField label={leads.quote.findOffer} value={search} onChangeText={setSearch} />
            <QueryView query={query}>
                {() =>
                    offers.length === 0 ? (
                        <Text color="secondary">{leads.quote.noOffers}</Text>
                    ) : (
                        offers.map((offer) => (
                            <Pressable key={offer.id} onPress={() => onChange(offer)}>
                                <ListingLine listing={offer} />
                            </Pressable>
                        ))
                    )
                }
            </QueryView>
            {query.hasNextPage && (
                <Button
                    compact
                    variant="ghost"
                    label={leads.quote.moreOffers}
                    loading={query.isFetchingNextPage}
                    onPress={() => query.fetchNextPage()}
                />
            )}
        </>
    );
}

/** Attaches one of the supplier's own offers to a quote. */
export function OfferPicker({ request, value, onChange }: OfferPickerProps) {
    const words = useTexts().leads.quote;
    const [open, setOpen] = useState(false);

    function pick(offer: Listing | null) {
        setOpen(false);
        onChange(offer);
    }

    return (
        <>
            {value ? (
                <Card style={styles.chosen}>
                    <ListingLine listing={value} />
                    <IconButton icon="close" label={words.dropOffer} onPress={() => onChange(null)} />
                </Card>
            ) : (
                <Button
                    compact
                    variant="secondary"
                    icon="pricetags-outline"
                    label={words.useOffer}
                    onPress={() => setOpen(true)}
                />
            )}
            <Sheet tall visible={open} title={words.myOffers} onClose={() => setOpen(false)}>
                <OfferList request={request} onChange={pick} />
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({ chosen: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs } });
